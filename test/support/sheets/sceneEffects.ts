// Faults for photographPage. All positions and sizes are form millimetres.
import type { Point } from '@/types/forms';

import type { Scene } from './photographPage';

// Jest's sandbox makes each access to a global slow, and these run once per pixel.
const { cos, exp, floor, min, PI, sin, tanh } = Math;

function measureAlong(position: Point, origin: Point, degrees: number): number {
  const angle = (degrees * PI) / 180;
  return (position.x - origin.x) * cos(angle) + (position.y - origin.y) * sin(angle);
}

/** Darkens the half-plane that lies from edge in the direction degrees. */
export function createShadow(
  edge: Point,
  degrees: number,
  transmittance: number,
  edgeWidthMm = 3,
): Scene['applyEffect'] {
  return (position, reflectance) => {
    const depth = (1 + tanh((2 * measureAlong(position, edge, degrees)) / edgeWidthMm)) / 2;
    return reflectance * (1 - depth * (1 - transmittance));
  };
}

/** Adds a reflection of a lamp, which washes out print and pencil alike. */
export function createGlare(center: Point, radiusMm: number, intensity: number): Scene['applyEffect'] {
  return ({ x, y }, reflectance) =>
    reflectance + intensity * exp(-((x - center.x) ** 2 + (y - center.y) ** 2) / radiusMm ** 2);
}

/** Lays a pen or a finger on the sheet, from its round tip in the direction degrees. */
export function createRod(
  tip: Point,
  degrees: number,
  widthMm: number,
  rodReflectance: number,
): Scene['applyEffect'] {
  return (position, reflectance) => {
    const beyondTip = min(0, measureAlong(position, tip, degrees));
    const across = measureAlong(position, tip, degrees + 90);
    return beyondTip ** 2 + across ** 2 < (widthMm / 2) ** 2 ? rodReflectance : reflectance;
  };
}

/** A desk covered in dark squares, like a keyboard. */
export function createKeyboard(pitchMm: number): Scene['getDeskReflectance'] {
  const isOnKey = (value: number): boolean => value / pitchMm - floor(value / pitchMm) < 0.72;
  return ({ x, y }) => (isOnKey(x) && isOnKey(y) ? 0.1 : 0.75);
}

export function getWoodReflectance({ x, y }: Point): number {
  return 0.6 + 0.15 * sin(x * 0.9 + 4 * sin(y / 23) + 3 * sin(x / 17));
}

/** A crease across the form at creaseY, which moves the paper there by up to shiftMm. */
export function createFold(creaseY: number, shiftMm: Point): Scene['bend'] {
  return ({ x, y }) => {
    const lift = y < creaseY ? y / creaseY : (180 - y) / (180 - creaseY);
    return { x: x + shiftMm.x * lift, y: y + shiftMm.y * lift };
  };
}
