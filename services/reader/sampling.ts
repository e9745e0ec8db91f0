import type { Point } from '@/types/forms';
import type { GrayFrame } from '@/types/reader';

import type { Homography } from './homography';

/** Sensors and JPEG encoders leave saturated pixels a few levels below 255. */
export const CLIPPED_LEVEL = 252;

export const OUTSIDE_FRAME = -1;

/** Returns the luminance of the pixel that contains (x, y), or OUTSIDE_FRAME. */
export function sampleFrame(frame: GrayFrame, x: number, y: number): number {
  const isInside = x >= 0 && y >= 0 && x < frame.width && y < frame.height;
  return isInside ? frame.pixels[(y | 0) * frame.bytesPerRow + (x | 0)] : OUTSIDE_FRAME;
}

/** Returns the frame's luminance at a form position. The projection is inlined to allocate no Point. */
export function sampleForm(frame: GrayFrame, homography: Homography, xMm: number, yMm: number): number {
  const depth = homography[6] * xMm + homography[7] * yMm + homography[8];
  return sampleFrame(
    frame,
    (homography[0] * xMm + homography[1] * yMm + homography[2]) / depth,
    (homography[3] * xMm + homography[4] * yMm + homography[5]) / depth,
  );
}

/** Returns pointCount evenly spaced offsets on a circle, clockwise from the positive x axis. */
export function createRing(radius: number, pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
}
