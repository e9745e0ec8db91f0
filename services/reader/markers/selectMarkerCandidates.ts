import { createRing, OUTSIDE_FRAME, sampleFrame } from '@/services/reader/sampling';
import type { GrayFrame } from '@/types/reader';

import { BLACK_LEVEL_OFFSET, type DarkBlob } from './measureBlob';
import { traceOutline, type MarkerCandidate } from './traceOutline';

/** Two whole forms and a few drawn squares. The search over quadrilaterals grows with its fourth power. */
const MAX_CANDIDATE_COUNT = 12;
/** Bounds the time spent on a cluttered frame. */
const MAX_TRACED_BLOB_COUNT = 40;
/** A print with low toner is darker than this. */
const MIN_MARKER_DARKNESS = 0.25;
/** In blob radii. A marker has a clear margin there, and a key of a keyboard has its neighbours. */
const MARGIN_PROBES = [...createRing(2.2, 7), ...createRing(3, 13)];
/** The name box, the title or a stray stroke may cross the margin. */
const MAX_DARK_PROBE_RATIO = 0.35;

/** Returns 1 for a clear margin, falling to 0 at MAX_DARK_PROBE_RATIO. */
function measureIsolation(frame: GrayFrame, { x, y, radius, inkLevel, paperLevel }: DarkBlob): number {
  // For black ink the harmonic mean is close to the ink, so paper in a deep shadow still counts as clear.
  const threshold =
    2 / (1 / (inkLevel + BLACK_LEVEL_OFFSET) + 1 / (paperLevel + BLACK_LEVEL_OFFSET)) - BLACK_LEVEL_OFFSET;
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

/** Size counts most, because pencil can be darker than a print with low toner. */
function scoreBlob(frame: GrayFrame, blob: DarkBlob): number {
  const darkness = 1 - blob.inkLevel / blob.paperLevel;
  if (darkness < MIN_MARKER_DARKNESS) return 0;
  return blob.radius ** 2 * Math.sqrt(darkness) * measureIsolation(frame, blob);
}

function isDuplicate(blob: DarkBlob, candidates: MarkerCandidate[]): boolean {
  const blobArea = (2 * blob.radius) ** 2;
  return candidates.some(
    ({ x, y, area }) => (x - blob.x) ** 2 + (y - blob.y) ** 2 < Math.min(area, blobArea),
  );
}

/** Returns the blobs most likely to be corner markers: large, dark, closed and with a clear margin. */
export function selectMarkerCandidates(frame: GrayFrame, blobs: DarkBlob[]): MarkerCandidate[] {
  const rankedBlobs = blobs
    .map((blob) => ({ blob, score: scoreBlob(frame, blob) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_TRACED_BLOB_COUNT);
  const candidates: MarkerCandidate[] = [];
  for (const { blob } of rankedBlobs) {
    const candidate = isDuplicate(blob, candidates) ? null : traceOutline(frame, blob);
    if (candidate) candidates.push(candidate);
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates;
}
