import type { Clock } from '@/types/dependencies';
import type { TemplateId } from '@/types/forms';
import type { Corners, FrameAnalysis, GrayFrame, SheetReading } from '@/types/reader';
import type { FrameReader, TrackedFrame, TrackingStatus } from '@/types/scan';

import { compareSheets, isEmptySheet } from './compareReadings';
import {
  addCapture,
  addRejection,
  confirmLatestCapture,
  getLockProgress,
  isSteady,
  type SheetLock,
  startLock,
} from './sheetLock';

/** Measured from the first frame without markers, so one dropped frame is never leaving. */
const LEAVING_DURATION_MS = 180;
/** A camera's first frames are dark or out of focus, which must not count as the sheet leaving. */
const WARM_UP_DURATION_MS = 1500;
const SHUTTER_TIMEOUT_MS = 1500;
const NOT_READ_STATUS_DURATION_MS = 2000;
const LOCKED_STATUSES: TrackingStatus[] = ['awaitingShutter', 'alreadyRead', 'possiblyRead'];

export interface TrackingOptions {
  templateId: TemplateId;
  /** `paused` follows the markers without reading. */
  mode: 'auto' | 'manual' | 'paused';
}

export interface SheetTracker {
  processFrame(frame: GrayFrame, options: TrackingOptions): TrackedFrame;
  /** Confirms the next two agreeing reads without waiting for the lock, also of an empty or already read sheet. */
  pressShutter(): void;
  /** Call it when the camera starts again. */
  restart(): void;
}

/** Turns camera frames into confirmed sheets, each once. */
export function createSheetTracker(reader: FrameReader, clock: Clock): SheetTracker {
  let lock: SheetLock | null = null;
  let corners: Corners | null = null;
  /** The last confirmed sheet, until its markers leave the frame. */
  let confirmedReading: SheetReading | null = null;
  let missingSince: number | null = null;
  let isWarmingUp = false;
  let shutterDeadline = -Infinity;

  function followMarkers(analysis: FrameAnalysis, now: number): void {
    if (analysis.corners) {
      corners = analysis.corners;
      missingSince = null;
      isWarmingUp = false;
      if (!lock || !isSteady(lock, corners)) lock = startLock(corners, now);
      return;
    }
    missingSince ??= now;
    if (now - missingSince >= (isWarmingUp ? WARM_UP_DURATION_MS : LEAVING_DURATION_MS)) {
      lock = null;
      corners = null;
      confirmedReading = null;
    }
  }

  /** Returns null when reading is of a new sheet. */
  function getRepeatStatus(reading: SheetReading | undefined): 'alreadyRead' | 'possiblyRead' | null {
    if (!confirmedReading) return null;
    const comparison = compareSheets(confirmedReading, reading ?? confirmedReading);
    if (comparison === 'different') return null;
    return comparison === 'same' ? 'alreadyRead' : 'possiblyRead';
  }

  function getLockStatus(currentLock: SheetLock, options: TrackingOptions, now: number): TrackingStatus {
    if (currentLock.rejectionReason) return currentLock.rejectionReason;
    const reading = currentLock.captures.at(-1)?.reading;
    const repeatStatus = getRepeatStatus(reading);
    if (repeatStatus) return repeatStatus;
    if (!reading) return 'holdStill';
    if (reading.templateId !== options.templateId) return 'formMismatch';
    if (isEmptySheet(reading)) return 'emptySheet';
    const isLocked = getLockProgress(currentLock, now) === 1;
    return isLocked && options.mode === 'manual' ? 'awaitingShutter' : 'holdStill';
  }

  function confirmSheet(
    currentLock: SheetLock,
    options: TrackingOptions,
    now: number,
  ): TrackedFrame['confirmed'] {
    const capture = confirmLatestCapture(currentLock, now);
    if (!capture || capture.reading.templateId !== options.templateId) return null;
    if (now < shutterDeadline) return { capture, trigger: 'shutter' };
    // The merged reading differs from the confirmed one only where both of its reads do.
    if (getRepeatStatus(capture.reading)) return null;
    const isDue = getLockProgress(currentLock, now) === 1;
    return isDue && getLockStatus(currentLock, options, now) === 'holdStill'
      ? { capture, trigger: 'lock' }
      : null;
  }

  function readFrame(
    frame: GrayFrame,
    analysis: FrameAnalysis,
    options: TrackingOptions,
    now: number,
  ): TrackedFrame['confirmed'] {
    if (!lock || !analysis.corners || (now < lock.nextReadAt && now >= shutterDeadline)) return null;
    const outcome = reader.readSheet(frame, analysis);
    if (outcome.status === 'rejected') {
      lock = addRejection(lock, outcome.reason, now);
      return null;
    }
    lock = addCapture(lock, { reading: outcome.reading, frame, corners: outcome.corners }, now);
    return confirmSheet(lock, options, now);
  }

  function getStatus(
    frame: GrayFrame,
    analysis: FrameAnalysis,
    options: TrackingOptions,
    now: number,
  ): TrackingStatus {
    if (options.mode === 'paused') return 'paused';
    if (lock) {
      const status = getLockStatus(lock, options, now);
      return status === 'awaitingShutter' && now < shutterDeadline ? 'holdStill' : status;
    }
    if (now >= shutterDeadline && now < shutterDeadline + NOT_READ_STATUS_DURATION_MS) return 'notRead';
    // Without corners the reader only names the cause.
    const outcome = reader.readSheet(frame, analysis);
    return outcome.status === 'rejected' ? outcome.reason : 'no_form';
  }

  return {
    processFrame(frame, options) {
      const now = clock.now();
      const analysis = reader.analyzeFrame(frame);
      followMarkers(analysis, now);
      if (options.mode === 'paused') {
        lock = null;
        shutterDeadline = -Infinity;
      }

      const confirmed = readFrame(frame, analysis, options, now);
      if (confirmed) {
        confirmedReading = confirmed.capture.reading;
        shutterDeadline = -Infinity;
      }

      const status = getStatus(frame, analysis, options, now);
      const isLocked = LOCKED_STATUSES.includes(status);
      const lockProgress = lock && status === 'holdStill' ? getLockProgress(lock, now) : Number(isLocked);
      return { analysis, corners, lockProgress, status, confirmed };
    },
    pressShutter() {
      shutterDeadline = clock.now() + SHUTTER_TIMEOUT_MS;
    },
    restart() {
      lock = null;
      corners = null;
      missingSince = null;
      isWarmingUp = true;
      shutterDeadline = -Infinity;
    },
  };
}
