import { FORM_HEIGHT_MM, FORM_WIDTH_MM } from '@/services/forms/geometry';
import type { Point } from '@/types/forms';
import type { Corners } from '@/types/reader';

/** A 3 × 3 projective matrix in row-major order, which is also Skia's order. */
export type Homography = number[];

/** Returns the projection from form millimetres to the frame pixels in which corners lie. */
export function computeHomography([topLeft, topRight, bottomRight, bottomLeft]: Corners): Homography {
  const rightX = topRight.x - bottomRight.x;
  const rightY = topRight.y - bottomRight.y;
  const bottomX = bottomLeft.x - bottomRight.x;
  const bottomY = bottomLeft.y - bottomRight.y;
  const skewX = topLeft.x - topRight.x - bottomX;
  const skewY = topLeft.y - topRight.y - bottomY;
  const determinant = rightX * bottomY - bottomX * rightY;
  const perspectiveX = (skewX * bottomY - bottomX * skewY) / determinant;
  const perspectiveY = (rightX * skewY - skewX * rightY) / determinant;
  return [
    (topRight.x * (1 + perspectiveX) - topLeft.x) / FORM_WIDTH_MM,
    (bottomLeft.x * (1 + perspectiveY) - topLeft.x) / FORM_HEIGHT_MM,
    topLeft.x,
    (topRight.y * (1 + perspectiveX) - topLeft.y) / FORM_WIDTH_MM,
    (bottomLeft.y * (1 + perspectiveY) - topLeft.y) / FORM_HEIGHT_MM,
    topLeft.y,
    perspectiveX / FORM_WIDTH_MM,
    perspectiveY / FORM_HEIGHT_MM,
    1,
  ];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugate[0][0] + b * adjugate[1][0] + c * adjugate[2][0];
  return adjugate.flat().map((element) => element / determinant);
}

export function projectPoint(homography: Homography, { x, y }: Point): Point {
  const depth = homography[6] * x + homography[7] * y + homography[8];
  return {
    x: (homography[0] * x + homography[1] * y + homography[2]) / depth,
    y: (homography[3] * x + homography[4] * y + homography[5]) / depth,
  };
}

/** Returns the frame area, in square pixels, that one square millimetre at pointMm covers. */
export function computeAreaScale(homography: Homography, pointMm: Point): number {
  const origin = projectPoint(homography, pointMm);
  const right = projectPoint(homography, { x: pointMm.x + 1, y: pointMm.y });
  const below = projectPoint(homography, { x: pointMm.x, y: pointMm.y + 1 });
  return computeCrossProduct(origin, right, below);
}

/** Positive when origin, first and second turn clockwise in an image whose y axis points down. */
export function computeCrossProduct(origin: Point, first: Point, second: Point): number {
  return (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x);
}
