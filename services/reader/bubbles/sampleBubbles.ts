import { CLIPPED_LEVEL } from '@/services/reader/sampling';
import type { PixelLocator } from '@/services/reader/sheet/createPixelLocator';
import { getPaperLevel } from '@/services/reader/sheet/estimatePaperLevels';
import type { Sheet } from '@/services/reader/sheet/normalizeLighting';
import { averageAt } from '@/services/reader/sheet/sheetImage';
import type { FormTemplate } from '@/types/forms';

import { INTERIOR_OFFSETS, LABEL_OFFSETS, OUTLINE_OFFSETS, SURROUND_OFFSETS } from './bubbleShapes';
import { locateBubbles } from './locateBubbles';

/** Darkness values (0 for paper, 1 for black) in and around one bubble. */
export interface BubbleSample {
  interior: Float32Array;
  outline: Float32Array;
  surround: Float32Array;
  meanDarkness: number;
  labelDarkness: number;
  paperLevel: number;
  isClipped: boolean;
}

/** A field is the bubbles among which the student chooses one. */
export interface SheetFields<Bubble> {
  digits: Bubble[][];
  group: Bubble[];
  questions: Bubble[][];
}

export function listFields<Bubble>({ digits, group, questions }: SheetFields<Bubble>): Bubble[][] {
  return [...digits, group, ...questions];
}

function gatherPixels(darkness: Float32Array, center: number, offsets: number[]): Float32Array {
  const pixelCount = offsets.length;
  const pixels = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) pixels[index] = darkness[center + offsets[index]];
  return pixels;
}

function sampleBubble({ darkness, paperLevels }: Sheet, center: number): BubbleSample {
  const paperLevel = getPaperLevel(paperLevels, center);
  return {
    interior: gatherPixels(darkness, center, INTERIOR_OFFSETS),
    outline: gatherPixels(darkness, center, OUTLINE_OFFSETS),
    surround: gatherPixels(darkness, center, SURROUND_OFFSETS),
    meanDarkness: averageAt(darkness, center, INTERIOR_OFFSETS),
    labelDarkness: averageAt(darkness, center, LABEL_OFFSETS),
    paperLevel,
    isClipped: paperLevel >= CLIPPED_LEVEL,
  };
}

/** Samples every bubble that template lists. */
export function sampleBubbles(
  sheet: Sheet,
  locatePixel: PixelLocator,
  template: FormTemplate,
): SheetFields<BubbleSample> {
  const { studentNumberColumns, groupBubbles, questionRows } = template;
  const positions = [...studentNumberColumns, groupBubbles, ...questionRows].flat();
  const samples = locateBubbles(sheet.darkness, locatePixel, positions).map((center) =>
    sampleBubble(sheet, center),
  );
  return {
    digits: studentNumberColumns.map((column) => samples.splice(0, column.length)),
    group: samples.splice(0, groupBubbles.length),
    questions: questionRows.map((row) => samples.splice(0, row.length)),
  };
}
