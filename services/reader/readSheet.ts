import type { FrameAnalysis, GrayFrame, ReadOutcome, SkiaApi } from '@/types/reader';

import { analyzeFrame } from './analyzeFrame';
import { calibrateLevels } from './bubbles/calibrateLevels';
import { composeReading } from './bubbles/composeReading';
import { inspectVisibility } from './bubbles/inspectVisibility';
import { listFields, sampleBubbles } from './bubbles/sampleBubbles';
import { createPixelLocator } from './sheet/createPixelLocator';
import { findTemplate, readTypeCode } from './sheet/identifyTemplate';
import { locateAlignmentMarks } from './sheet/locateAlignmentMarks';
import { normalizeLighting } from './sheet/normalizeLighting';
import { warpSheet } from './sheet/warpSheet';

/** Reads the answer sheet in frame, or says why it cannot be read. */
export function readSheet(
  skia: SkiaApi,
  frame: GrayFrame,
  analysis: FrameAnalysis = analyzeFrame(frame),
): ReadOutcome {
  const { corners } = analysis;
  if (!corners) return { status: 'rejected', reason: 'no_form' };

  const sheet = normalizeLighting(warpSheet(skia, frame, corners));
  const alignment = locateAlignmentMarks(sheet.darkness);
  const locatePixel = createPixelLocator(alignment.offsets);
  const template = findTemplate(readTypeCode(sheet.darkness, locatePixel, alignment.printDarkness));
  if (!template) return { status: 'rejected', reason: 'unknown_form' };

  const fields = sampleBubbles(sheet, locatePixel, template);
  const levels = calibrateLevels(fields);
  const visibility = inspectVisibility(listFields(fields).flat(), levels);
  return {
    status: 'read',
    reading: composeReading(template.id, fields, levels, visibility.hiddenBubbles),
    corners,
  };
}
