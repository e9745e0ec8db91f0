import type { PixelLocator } from '@/services/reader/sheet/createPixelLocator';
import { getPaperLevel } from '@/services/reader/sheet/estimatePaperLevels';
import type { Sheet } from '@/services/reader/sheet/normalizeLighting';
import { averageAt } from '@/services/reader/sheet/sheetImage';
import type { FormTemplate } from '@/types/forms';

import {
  INNER_SECTOR_OFFSETS,
  INTERIOR_OFFSETS,
  LABEL_OFFSETS,
  OUTLINE_SECTOR_OFFSETS,
  CORNER_OFFSETS,
} from './bubbleShapes';
import { locateBubbles } from './locateBubbles';

/** Darkness values (0 for paper, 1 for black) in and around one bubble. */
export interface BubbleSample {
  /** The pixel index of the centre. */
  center: number;
  /** Per pixel of INTERIOR_OFFSETS. */
  interior: Float32Array;
  meanDarkness: number;
  labelDarkness: number;
  /** Per sector of the outline, how much darker it is than the paper beside it. */
  outlineContrasts: number[];
  /** The luminance of the paper. */
  paperLevel: number;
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

/** Averages the middle two of the four corners, which ignores one that has a stray stroke on it. */
function measureSurround(darkness: Float32Array, center: number): number {
  const [a, b, c, d] = CORNER_OFFSETS.map((offsets) => averageAt(darkness, center, offsets));
  return (a + b + c + d - Math.min(a, b, c, d) - Math.max(a, b, c, d)) / 2;
}

/** Compares with the lighter side of the outline, because a shadow's edge leaves an error in the paper level. */
function measureOutlineContrasts(darkness: Float32Array, center: number): number[] {
  const outside = measureSurround(darkness, center);
  return OUTLINE_SECTOR_OFFSETS.map((offsets, sectorIndex) => {
    const inside = averageAt(darkness, center, INNER_SECTOR_OFFSETS[sectorIndex]);
    return averageAt(darkness, center, offsets) - (inside < outside ? inside : outside);
  });
}

function sampleBubble({ darkness, paperLevels }: Sheet, center: number): BubbleSample {
  return {
    center,
    interior: gatherPixels(darkness, center, INTERIOR_OFFSETS),
    meanDarkness: averageAt(darkness, center, INTERIOR_OFFSETS),
    labelDarkness: averageAt(darkness, center, LABEL_OFFSETS),
    outlineContrasts: measureOutlineContrasts(darkness, center),
    paperLevel: getPaperLevel(paperLevels, center),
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
