import type { Point } from '@/types/forms';
import type { GrayFrame } from '@/types/reader';

export interface Disc extends Point {
  /** Half of the mean of the horizontal and the vertical chord. */
  radius: number;
}

/** In grid steps. A form that fills the frame has markers of about 8 steps. */
const MAX_BLOB_SIZE = 16;
const MIN_BLOB_SIZE = 1.2;
const STRIDES_PER_GRID_STEP = 4;
/** Allows for a tilted form, and for a first chord that misses the centre. */
const MAX_ASPECT_RATIO = 2.5;

/** Counts the strides from startIndex that stay darker than threshold, up to maxCount. */
function countDarkStrides(
  pixels: Uint8Array,
  startIndex: number,
  stride: number,
  threshold: number,
  maxCount: number,
): number {
  let count = 0;
  for (let index = startIndex + stride; count < maxCount && pixels[index] < threshold; index += stride)
    count++;
  return count;
}

/** Measures the region darker than threshold at pixel (x, y). Returns null for a line, a speck or a large area. */
export function measureChords(
  frame: GrayFrame,
  x: number,
  y: number,
  threshold: number,
  gridStep: number,
): Disc | null {
  const { pixels, bytesPerRow } = frame;
  const stride = Math.ceil(gridStep / STRIDES_PER_GRID_STEP);
  const rowStride = stride * bytesPerRow;
  const minCount = (MIN_BLOB_SIZE * gridStep) / stride;
  const maxCount = (MAX_BLOB_SIZE * gridStep) / stride;

  let index = y * bytesPerRow + x;
  let right = countDarkStrides(pixels, index, stride, threshold, maxCount);
  let left = countDarkStrides(pixels, index, -stride, threshold, maxCount);
  const firstChord = left + right + 1;
  if (firstChord * 2 < minCount || firstChord > maxCount) return null;

  index += ((right - left) >> 1) * stride;
  const maxHeight = firstChord * MAX_ASPECT_RATIO;
  const below = countDarkStrides(pixels, index, rowStride, threshold, maxHeight);
  if (below >= maxHeight) return null;
  const above = countDarkStrides(pixels, index, -rowStride, threshold, maxHeight);
  const height = above + below + 1;
  if (height < minCount || height > maxHeight) return null;

  index += ((below - above) >> 1) * rowStride;
  right = countDarkStrides(pixels, index, stride, threshold, maxCount);
  left = countDarkStrides(pixels, index, -stride, threshold, maxCount);
  const width = left + right + 1;
  if (width < minCount || width > height * MAX_ASPECT_RATIO || height > width * MAX_ASPECT_RATIO) return null;

  const centerX = (index % bytesPerRow) + ((right - left) * stride) / 2 + 0.5;
  const centerY = Math.floor(index / bytesPerRow) + 0.5;
  const radius = ((width + height) * stride) / 4;
  const isCutOff =
    Math.min(centerX, centerY, frame.width - centerX, frame.height - centerY) < radius + stride;
  return isCutOff ? null : { x: centerX, y: centerY, radius };
}
