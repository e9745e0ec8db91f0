import { disposeAfter, readRgbaPixels } from '@/services/reader/skiaImages';
import { warpRegion } from '@/services/reader/warpRegion';
import type { Corners, GrayFrame, SkiaApi } from '@/types/reader';

import { PIXELS_PER_MM, SHEET_HEIGHT, SHEET_REGION_MM, SHEET_WIDTH } from './sheetImage';

/** Returns the upright SHEET_REGION_MM as RGBA pixels with equal colour channels. */
export function warpSheet(skia: SkiaApi, frame: GrayFrame, corners: Corners): Uint8Array {
  return disposeAfter(warpRegion(skia, frame, corners, SHEET_REGION_MM, PIXELS_PER_MM), (surface) =>
    readRgbaPixels(surface.getCanvas(), SHEET_WIDTH, SHEET_HEIGHT),
  );
}
