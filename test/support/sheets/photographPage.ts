import { CORNER_MARKERS, FORM_HEIGHT_MM, FORM_WIDTH_MM } from '@/services/forms/geometry';
import { computeHomography, invertHomography, projectPoint } from '@/services/reader/homography';
import type { Point } from '@/types/forms';
import type { Corners, GrayFrame } from '@/types/reader';

import { createRandom } from './createRandom';
import type { Page } from './printPage';

export interface Scene {
  width: number;
  height: number;
  rowPadding: number;
  rotationDegrees: number;
  tiltDegrees: number;
  /** The direction, on the form, of the axis that it is tilted around. */
  tiltAxisDegrees: number;
  /** The form's size as a fraction of the largest that keeps its markers in the frame. */
  zoom: number;
  /** The luminance of lit paper. Values above 255 clip. */
  paperLevel: number;
  /** In pixels. Each pass of the [1 2 1] kernel adds a variance of 0.5. */
  blurPassCount: number;
  noiseAmplitude: number;
  /** Returns the desk's reflectance (0 to 1) at a position in form millimetres. */
  getDeskReflectance: (position: Point) => number;
  /** Returns what the camera sees in place of reflectance: a shadow, glare or an object on the sheet. */
  applyEffect: (position: Point, reflectance: number) => number;
  /** Returns the point of the paper that curl or a fold has moved to position. */
  bend: (position: Point) => Point;
}

const DEFAULT_SCENE: Scene = {
  width: 720,
  height: 1280,
  rowPadding: 0,
  rotationDegrees: 4,
  tiltDegrees: 12,
  tiltAxisDegrees: 20,
  zoom: 0.9,
  paperLevel: 200,
  blurPassCount: 1,
  noiseAmplitude: 4,
  getDeskReflectance: () => 0.4,
  applyEffect: (_, reflectance) => reflectance,
  bend: (position) => position,
};

const CAMERA_DISTANCE_MM = 300;
const MARKER_MARGIN_FACTOR = 1.12;
/** Toner reflects this much of the light. */
const INK_REFLECTANCE = 0.1;
const SUBPIXEL_POSITIONS = [0.25, 0.75];

function rotatePoint({ x, y }: Point, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** Returns where a pinhole camera sees the corner markers. */
export function projectCorners(overrides: Partial<Scene> = {}): Corners {
  const { width, height, rotationDegrees, tiltDegrees, tiltAxisDegrees, zoom } = {
    ...DEFAULT_SCENE,
    ...overrides,
  };
  const tilt = (tiltDegrees * Math.PI) / 180;
  const points = CORNER_MARKERS.map((marker) => {
    const centered = { x: marker.x - FORM_WIDTH_MM / 2, y: marker.y - FORM_HEIGHT_MM / 2 };
    const { x, y } = rotatePoint(centered, -tiltAxisDegrees);
    const depth = CAMERA_DISTANCE_MM - y * Math.sin(tilt);
    return rotatePoint({ x: x / depth, y: (y * Math.cos(tilt)) / depth }, tiltAxisDegrees + rotationDegrees);
  });
  const extent = Math.max(...points.flatMap(({ x, y }) => [Math.abs(x) / width, Math.abs(y) / height]));
  const scale = zoom / (2 * extent * MARKER_MARGIN_FACTOR);
  const [a, b, c, d] = points.map(({ x, y }) => ({ x: width / 2 + x * scale, y: height / 2 + y * scale }));
  return [a, b, c, d];
}

function getReflectance(page: Page, scene: Scene, position: Point): number {
  const { x, y } = scene.bend(position);
  const column = (page.origin.x + x * page.pixelsPerMm) | 0;
  const row = (page.origin.y + y * page.pixelsPerMm) | 0;
  const isOnPage = column >= 0 && row >= 0 && column < page.width && row < page.height;
  if (!isOnPage) return scene.getDeskReflectance(position);
  return INK_REFLECTANCE + ((1 - INK_REFLECTANCE) * page.pixels[row * page.bytesPerRow + column]) / 255;
}

function blurAlong(levels: Float32Array, stride: number): void {
  const source = levels.slice();
  for (let index = stride; index < levels.length - stride; index++) {
    levels[index] = (source[index - stride] + 2 * source[index] + source[index + stride]) / 4;
  }
}

/** Simulates a camera frame of page: perspective, lighting, blur, sensor noise and clipping, in that order. */
export function photographPage(page: Page, overrides: Partial<Scene> = {}): GrayFrame {
  const scene = { ...DEFAULT_SCENE, ...overrides };
  const { width, height } = scene;
  const frameToForm = invertHomography(computeHomography(projectCorners(scene)));
  const levels = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (const subpixel of SUBPIXEL_POSITIONS) {
        const position = projectPoint(frameToForm, { x: x + subpixel, y: y + subpixel });
        const reflectance = scene.applyEffect(position, getReflectance(page, scene, position));
        levels[y * width + x] += (reflectance * scene.paperLevel) / SUBPIXEL_POSITIONS.length;
      }
    }
  }
  for (let pass = 0; pass < scene.blurPassCount; pass++) {
    blurAlong(levels, 1);
    blurAlong(levels, width);
  }

  const random = createRandom(width);
  const bytesPerRow = width + scene.rowPadding;
  const pixels = new Uint8ClampedArray(bytesPerRow * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * bytesPerRow + x] = levels[y * width + x] + (random() - random()) * scene.noiseAmplitude;
    }
  }
  return { width, height, bytesPerRow, pixels: new Uint8Array(pixels.buffer) };
}
