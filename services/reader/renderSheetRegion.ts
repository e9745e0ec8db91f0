import type { ImageFormat } from '@shopify/react-native-skia';

import type { Rectangle } from '@/types/forms';
import type { Corners, GrayFrame, SkiaApi } from '@/types/reader';

import { disposeAfter } from './skiaImages';
import { warpRegion } from './warpRegion';

const JPEG: ImageFormat.JPEG = 3;
/** Keeps light pencil legible at about half the size of quality 90. */
const JPEG_QUALITY = 75;

/** Returns an upright JPEG of regionMm, which is measured from the centre of the top-left corner marker. */
export function renderSheetRegion(
  skia: SkiaApi,
  frame: GrayFrame,
  corners: Corners,
  regionMm: Rectangle,
  pixelsPerMm: number,
): Uint8Array {
  return disposeAfter(warpRegion(skia, frame, corners, regionMm, pixelsPerMm), (surface) =>
    disposeAfter(surface.makeImageSnapshot(), (image) => image.encodeToBytes(JPEG, JPEG_QUALITY)),
  );
}
