import { computeQuantile } from '@/services/reader/quantiles';
import { createRing, OUTSIDE_FRAME, sampleFrame } from '@/services/reader/sampling';
import type { Point } from '@/types/forms';
import type { GrayFrame } from '@/types/reader';

import type { DarkBlob } from './measureBlob';

export interface MarkerCandidate extends Point {
  /** In square pixels. */
  area: number;
  /** How much darker than the paper the marker is, from 0 to 1. */
  darkness: number;
}

const RAY_DIRECTIONS = createRing(1, 16);
/** In blob radii: past the far corner of a tilted square. */
const MAX_RAY_LENGTH = 2.4;
const STEPS_PER_RADIUS = 10;
/** A stray stroke can lead one ray out of a marker. A stripe of wood grain leads out more. */
const MAX_OPEN_RAY_COUNT = 1;
/** Of the levels around the blob, the one that stands for paper: the shaded side, if a shadow crosses it. */
const PAPER_QUANTILE = 0.3;

function computeEdgeLevel(frame: GrayFrame, { x, y, radius, inkLevel }: DarkBlob): number {
  const distance = radius * MAX_RAY_LENGTH;
  const levels = RAY_DIRECTIONS.map((direction) =>
    sampleFrame(frame, x + direction.x * distance, y + direction.y * distance),
  );
  const paperLevel = computeQuantile(
    levels.filter((level) => level !== OUTSIDE_FRAME),
    PAPER_QUANTILE,
  );
  return (inkLevel + paperLevel) / 2;
}

/** Returns the distance from the blob's centre to its edge in direction, in blob radii. */
function castRay(frame: GrayFrame, { x, y, radius }: DarkBlob, edgeLevel: number, direction: Point): number {
  const step = 1 / STEPS_PER_RADIUS;
  const radiusX = direction.x * radius;
  const radiusY = direction.y * radius;
  for (let length = 0.5; length < MAX_RAY_LENGTH; length += step) {
    if (sampleFrame(frame, x + radiusX * length, y + radiusY * length) >= edgeLevel) return length - step / 2;
  }
  return MAX_RAY_LENGTH;
}

/** Traces the blob's outline as a polygon, and returns its centroid and area, or null when it is not closed. */
export function traceOutline(frame: GrayFrame, blob: DarkBlob): MarkerCandidate | null {
  const edgeLevel = computeEdgeLevel(frame, blob);
  const lengths = RAY_DIRECTIONS.map((direction) => castRay(frame, blob, edgeLevel, direction));
  if (lengths.filter((length) => length === MAX_RAY_LENGTH).length > MAX_OPEN_RAY_COUNT) return null;

  const outline = RAY_DIRECTIONS.map(({ x, y }, index) => ({
    x: x * lengths[index] * blob.radius,
    y: y * lengths[index] * blob.radius,
  }));
  let area = 0;
  let momentX = 0;
  let momentY = 0;
  outline.forEach((vertex, index) => {
    const next = outline[(index + 1) % outline.length];
    const triangleArea = (vertex.x * next.y - next.x * vertex.y) / 2;
    area += triangleArea;
    momentX += (triangleArea * (vertex.x + next.x)) / 3;
    momentY += (triangleArea * (vertex.y + next.y)) / 3;
  });
  const darkness = 1 - blob.inkLevel / blob.paperLevel;
  return { x: blob.x + momentX / area, y: blob.y + momentY / area, area, darkness };
}
