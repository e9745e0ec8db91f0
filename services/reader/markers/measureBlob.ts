import { sampleFrame } from '@/services/reader/sampling';
import type { Point } from '@/types/forms';
import type { GrayFrame } from '@/types/reader';

/** A compact dark region, in frame pixels. */
export interface DarkBlob extends Point {
  /** Half of the mean of the horizontal and the vertical chord. */
  radius: number;
  inkLevel: number;
  paperLevel: number;
  /** The luminance that separates the blob from the paper. */
  threshold: number;
}

/** In grid steps. A form that fills the frame has markers of about 8 steps. */
const MAX_BLOB_SIZE = 16;
const MIN_BLOB_SIZE = 1.2;
/** Allows for a tilted form, and for a first chord that misses the centre. */
const MAX_ASPECT_RATIO = 2.5;
/** Keeps the threshold above the noise when the ink is at the sensor's black level. */
const BLACK_LEVEL_OFFSET = 8;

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

/** The geometric mean stays below paper that lies in a shadow on the blob's other side. */
function computeThreshold(inkLevel: number, paperLevel: number): number {
  return Math.sqrt((inkLevel + BLACK_LEVEL_OFFSET) * (paperLevel + BLACK_LEVEL_OFFSET)) - BLACK_LEVEL_OFFSET;
}

/** Measures the dark region at pixel (x, y) by its chords. Returns null for a line, a speck or a large area. */
export function measureBlob(
  frame: GrayFrame,
  x: number,
  y: number,
  levelBefore: number,
  gridStep: number,
): DarkBlob | null {
  const { pixels, bytesPerRow } = frame;
  const threshold = computeThreshold(pixels[y * bytesPerRow + x], levelBefore);
  const stride = (gridStep + 2) >> 2;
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
  if (isCutOff) return null;

  // The first pixel and the one before it may both have been on the blurred edge.
  const paperLevel = Math.max(
    levelBefore,
    Math.min(
      sampleFrame(frame, centerX - 2 * radius, centerY),
      sampleFrame(frame, centerX + 2 * radius, centerY),
    ),
  );
  const inkLevel =
    (pixels[index - stride] +
      pixels[index + stride] +
      pixels[index - rowStride] +
      pixels[index + rowStride]) /
    4;
  return {
    x: centerX,
    y: centerY,
    radius,
    inkLevel,
    paperLevel,
    threshold: computeThreshold(inkLevel, paperLevel),
  };
}
