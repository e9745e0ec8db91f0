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

/** Two whole forms and a few drawn squares. The search over quadrilaterals grows with its fourth power. */
const MAX_CANDIDATE_COUNT = 12;
/** In blob radii. A marker has a clear margin there, and a key of a keyboard has its neighbours. */
const MARGIN_PROBES = [...createRing(2.2, 7), ...createRing(3, 13)];
/** The name box, a shadow edge or a stray stroke may cross the margin. */
const MAX_DARK_PROBE_RATIO = 0.35;
const RAY_DIRECTIONS = createRing(1, 16);
/** In blob radii: reaches the far corner of a tilted square. */
const MAX_RAY_LENGTH = 2.2;
const STEPS_PER_RADIUS = 10;

/** Returns 1 for a clear margin, falling to 0 at MAX_DARK_PROBE_RATIO. */
function measureIsolation(frame: GrayFrame, { x, y, radius, threshold }: DarkBlob): number {
  let probeCount = MARGIN_PROBES.length;
  let darkProbeCount = 0;
  for (let index = 0; index < MARGIN_PROBES.length; index++) {
    const probe = MARGIN_PROBES[index];
    const level = sampleFrame(frame, x + probe.x * radius, y + probe.y * radius);
    if (level === OUTSIDE_FRAME) probeCount--;
    else if (level < threshold) darkProbeCount++;
    if (darkProbeCount >= probeCount * MAX_DARK_PROBE_RATIO) return 0;
  }
  return 1 - darkProbeCount / (probeCount * MAX_DARK_PROBE_RATIO);
}

/** Returns the offset from the blob's centre to its edge in direction. */
function castRay(frame: GrayFrame, { x, y, radius, threshold }: DarkBlob, direction: Point): Point {
  const step = radius / STEPS_PER_RADIUS;
  const maxLength = radius * MAX_RAY_LENGTH;
  let length = radius / 2;
  while (
    length < maxLength &&
    sampleFrame(frame, x + direction.x * length, y + direction.y * length) < threshold
  ) {
    length += step;
  }
  length -= step / 2;
  return { x: direction.x * length, y: direction.y * length };
}

/** Traces the blob's outline as a polygon, and returns that polygon's centroid and area. */
function traceOutline(frame: GrayFrame, blob: DarkBlob): MarkerCandidate {
  const outline = RAY_DIRECTIONS.map((direction) => castRay(frame, blob, direction));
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

/** Size counts most, because pencil can be darker than a print with low toner. */
function scoreBlob(frame: GrayFrame, blob: DarkBlob): number {
  const darkness = 1 - blob.inkLevel / blob.paperLevel;
  return darkness > 0 ? blob.radius ** 2 * Math.sqrt(darkness) * measureIsolation(frame, blob) : 0;
}

/** Returns the blobs most likely to be corner markers: large, dark and with a clear margin. */
export function selectMarkerCandidates(frame: GrayFrame, blobs: DarkBlob[]): MarkerCandidate[] {
  const rankedBlobs = blobs
    .map((blob) => ({ blob, score: scoreBlob(frame, blob) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  const candidates: MarkerCandidate[] = [];
  for (const { blob } of rankedBlobs) {
    const isDuplicate = candidates.some(
      ({ x, y, area }) => (x - blob.x) ** 2 + (y - blob.y) ** 2 < Math.min(area, 4 * blob.radius ** 2),
    );
    if (!isDuplicate) candidates.push(traceOutline(frame, blob));
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates;
}
