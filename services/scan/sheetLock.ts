// A lock is the time during which one sheet is held steady, with the reads made in it.
import type { Corners, RejectionReason } from '@/types/reader';
import type { Capture } from '@/types/scan';

import { canBeSameSheet, countUnreadableMarks, hasSameIdentity, mergeReadings } from './compareReadings';

export const LOCK_DURATION_MS = 600;
/** Skips the lock's first frame, which is the most likely to be blurred by motion. */
const FIRST_READ_DELAY_MS = 50;
/** Every second frame, which leaves the JS thread free for touches. */
const READ_INTERVAL_MS = 150;
/** A sheet that has lain this long is read less often, to save the battery of a phone on a stand. */
const IDLE_DELAY_MS = 5000;
const IDLE_READ_INTERVAL_MS = 350;
/** A read this close to the lock's end could still be running then, and delay the final one. */
const FINAL_READ_GAP_MS = 200;
/** How much longer to wait for a digit or group that one read saw clearly and the others did not. */
const LEGIBILITY_TIMEOUT_MS = 600;
/** The allowed drift of a marker since the lock began, as a fraction of the form's diagonal. */
const MAX_DRIFT_RATIO = 0.07;
/** Each capture holds a frame of about 1 MB. */
const MAX_CAPTURE_COUNT = 5;

export interface SheetLock {
  initialCorners: Corners;
  startedAt: number;
  nextReadAt: number;
  /** Reads of one sheet, oldest first. */
  captures: Capture[];
  /** Why the latest read was refused. */
  rejectionReason: RejectionReason | null;
}

export function startLock(corners: Corners, now: number): SheetLock {
  return {
    initialCorners: corners,
    startedAt: now,
    nextReadAt: now + FIRST_READ_DELAY_MS,
    captures: [],
    rejectionReason: null,
  };
}

export function isSteady({ initialCorners }: SheetLock, corners: Corners): boolean {
  const [topLeft, , bottomRight] = initialCorners;
  const maxDrift = MAX_DRIFT_RATIO * Math.hypot(bottomRight.x - topLeft.x, bottomRight.y - topLeft.y);
  return corners.every(
    ({ x, y }, index) => Math.hypot(x - initialCorners[index].x, y - initialCorners[index].y) <= maxDrift,
  );
}

export function getLockProgress(lock: SheetLock, now: number): number {
  return Math.min(1, (now - lock.startedAt) / LOCK_DURATION_MS);
}

/** One read always falls on the lock's end, so that what is saved is the sheet in view then. */
function scheduleNextRead({ startedAt }: SheetLock, now: number): number {
  if (now - startedAt >= IDLE_DELAY_MS) return now + IDLE_READ_INTERVAL_MS;
  const endsAt = startedAt + LOCK_DURATION_MS;
  const nextReadAt = now + READ_INTERVAL_MS;
  return now < endsAt && nextReadAt > endsAt - FINAL_READ_GAP_MS ? endsAt : nextReadAt;
}

export function addRejection(lock: SheetLock, rejectionReason: RejectionReason, now: number): SheetLock {
  return { ...lock, rejectionReason, nextReadAt: scheduleNextRead(lock, now) };
}

/** A capture of another sheet starts a new lock, even when the markers have not moved. */
export function addCapture(lock: SheetLock, capture: Capture, now: number): SheetLock {
  const isContinued = lock.captures.every(({ reading }) => canBeSameSheet(reading, capture.reading));
  const currentLock = isContinued ? lock : startLock(capture.corners, now);
  return {
    ...currentLock,
    captures: [...currentLock.captures, capture].slice(-MAX_CAPTURE_COUNT),
    rejectionReason: null,
    nextReadAt: scheduleNextRead(currentLock, now),
  };
}

/** Merges the latest read with the last one of the same template, number and group. Returns null without such a pair. */
export function confirmLatestCapture({ captures, startedAt }: SheetLock, now: number): Capture | null {
  const [latest, ...earlierCaptures] = [...captures].reverse();
  const match = earlierCaptures.find(({ reading }) => hasSameIdentity(reading, latest.reading));
  if (!match) return null;

  const unreadableCount = countUnreadableMarks(latest.reading);
  const wasMoreLegible = earlierCaptures.some(
    ({ reading }) => countUnreadableMarks(reading) < unreadableCount,
  );
  if (wasMoreLegible && now - startedAt < LOCK_DURATION_MS + LEGIBILITY_TIMEOUT_MS) return null;
  return { ...latest, reading: mergeReadings(match.reading, latest.reading) };
}
