import type { FrameAnalysis, GrayFrame, ReadOutcome, RejectionReason, SkiaApi } from '@/types/reader';

import { analyzeFrame } from './analyzeFrame';
import { calibrateLevels } from './bubbles/calibrateLevels';
import { composeReading } from './bubbles/composeReading';
import { findHiddenBubbles, findHiddenFields } from './bubbles/findHiddenBubbles';
import { listFields, sampleBubbles } from './bubbles/sampleBubbles';
import {
  checkConditions,
  checkSharpness,
  checkVisibility,
  explainMissingForm,
  explainUnknownCode,
  measureConditions,
} from './rejections';
import { createPixelLocator } from './sheet/createPixelLocator';
import { findTemplate, readTypeCode } from './sheet/identifyTemplate';
import { locateAlignmentMarks } from './sheet/locateAlignmentMarks';
import { normalizeLighting } from './sheet/normalizeLighting';
import { warpSheet } from './sheet/warpSheet';

function rejectFrame(reason: RejectionReason): ReadOutcome {
  return { status: 'rejected', reason };
}

/** Reads the answer sheet in frame, or says why it cannot be read. Pass analysis if the preview already has it. */
export function readSheet(
  skia: SkiaApi,
  frame: GrayFrame,
  analysis: FrameAnalysis = analyzeFrame(frame),
): ReadOutcome {
  const { corners, brightness } = analysis;
  if (!corners) return rejectFrame(explainMissingForm(brightness));
  const conditions = measureConditions(corners, brightness);
  const captureFault = checkConditions(conditions);
  if (captureFault) return rejectFrame(captureFault);

  const sheet = normalizeLighting(warpSheet(skia, frame, corners));
  const alignment = locateAlignmentMarks(sheet.darkness);
  const locatePixel = createPixelLocator(alignment.offsets);

  const typeCode = readTypeCode(sheet.darkness, locatePixel, alignment.printDarkness);
  const template = findTemplate(typeCode);
  if (!template) return rejectFrame(explainUnknownCode(typeCode, sheet.paperLevels, conditions));

  const samples = sampleBubbles(sheet, locatePixel, template);
  const levels = calibrateLevels(samples);
  const fields = listFields(samples);
  const hiddenBubbles = findHiddenBubbles(sheet, fields, levels.empty);
  const hiddenFields = findHiddenFields(fields, hiddenBubbles);
  const bubbleFault =
    checkSharpness(levels.empty, conditions) ??
    checkVisibility(hiddenFields.size / fields.length, hiddenBubbles, levels.empty, conditions);
  if (bubbleFault) return rejectFrame(bubbleFault);

  return { status: 'read', reading: composeReading(template.id, samples, levels, hiddenFields), corners };
}
