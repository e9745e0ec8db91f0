import type { FilterMode, MipmapMode, SkSurface } from '@shopify/react-native-skia';

import type { Rectangle } from '@/types/forms';
import type { Corners, GrayFrame, SkiaApi } from '@/types/reader';

import { computeHomography, invertHomography } from './homography';
import { createGrayImage, createSurface, disposeAfter } from './skiaImages';

const LINEAR_FILTER: FilterMode.Linear = 1;
const NO_MIPMAP: MipmapMode.None = 0;

/** Draws regionMm of the form upright, white where it lies outside the frame. The caller disposes the surface. */
export function warpRegion(
  skia: SkiaApi,
  frame: GrayFrame,
  corners: Corners,
  regionMm: Rectangle,
  pixelsPerMm: number,
): SkSurface {
  return disposeAfter(createGrayImage(skia, frame), (image) => {
    const width = Math.round(regionMm.width * pixelsPerMm);
    const height = Math.round(regionMm.height * pixelsPerMm);
    const surface = createSurface(skia, width, height);
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    canvas.scale(pixelsPerMm, pixelsPerMm);
    canvas.translate(-regionMm.x, -regionMm.y);
    canvas.concat(invertHomography(computeHomography(corners)));
    canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NO_MIPMAP, null);
    return surface;
  });
}
