import type { FrameAnalysis, GrayFrame } from '@/types/reader';

import { chooseCorners } from './markers/chooseCorners';
import { findDarkBlobs } from './markers/findDarkBlobs';
import { listQuadrilaterals } from './markers/listQuadrilaterals';
import { selectMarkerCandidates } from './markers/selectMarkerCandidates';
import { measureBrightness } from './measureBrightness';

/** Finds the form's corner markers and measures its brightness. Runs on every preview frame. */
export function analyzeFrame(frame: GrayFrame): FrameAnalysis {
  const blobs = findDarkBlobs(frame);
  const candidates = selectMarkerCandidates(frame, blobs);
  const quadrilaterals = listQuadrilaterals(candidates);
  const corners = chooseCorners(frame, quadrilaterals);
  return { corners, brightness: measureBrightness(frame, corners) };
}
