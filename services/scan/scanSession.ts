import { StorageFullError } from '@/services/database/errors';
import { getTemplateId } from '@/services/forms/templates';
import { getResult } from '@/services/results/resultQueries';
import { undoResult } from '@/services/results/undoResult';
import { getTest } from '@/services/tests/getTest';
import type { AppContext } from '@/types/dependencies';
import type { GrayFrame, SheetReading } from '@/types/reader';
import type {
  Capture,
  FrameReader,
  SavedCard,
  ScanStatus,
  SheetSummary,
  TrackedFrame,
  TrackingStatus,
} from '@/types/scan';
import type { Test } from '@/types/tests';

import { countDifferingAnswers, hasSameIdentity, isEmptySheet } from './compareReadings';
import { playReadCues } from './playReadCues';
import { type CaptureContext, hasDisputedResult, saveCapture, storeReviewPictures } from './saveCapture';
import { createSheetTracker } from './sheetTracker';
import { summarizeReading } from './summarizeReading';

export const CARD_DURATION_MS = 2000;

/** A confirmed sheet that is not saved. Reading pauses while there is one. */
export interface PendingSheet {
  stage: 'askingEmpty' | 'askingReplace' | 'saving' | 'storageFull' | 'saveFailed';
  test: Test;
  capture: Capture;
  summary: SheetSummary;
}

export interface ScanState {
  status: ScanStatus;
  card: SavedCard | null;
  pending: PendingSheet | null;
}

export interface ScanOptions {
  test: Test;
  isAutoRead: boolean;
  /** True while a menu covers the screen, where the teacher could not see a result card. */
  isPaused: boolean;
}

export interface ScanSession {
  getState(): ScanState;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  processFrame(frame: GrayFrame, options: ScanOptions): TrackedFrame;
  pressShutter(): void;
  /** Answers the pending sheet's question with yes, or retries its save. */
  acceptPending(): void;
  discardPending(): void;
  /** Throws when the write fails. */
  undo(resultId: string): void;
  /** Call it when the camera starts again. */
  restart(): void;
}

function getCardStatus({ student, grade, isDisputed }: SavedCard): ScanStatus {
  if (!student) return 'unknownStudent';
  if (!grade.group) return 'groupMissing';
  return grade.flagCount > 0 || isDisputed ? 'needsReview' : 'readOk';
}

/** The Scan screen's state machine: it saves the sheets that the tracker confirms. */
export function createScanSession(
  context: CaptureContext & Pick<AppContext, 'readCues'>,
  reader: FrameReader,
): ScanSession {
  const { clock, database } = context;
  const tracker = createSheetTracker(reader, clock);
  const listeners = new Set<() => void>();
  let state: ScanState = { status: 'no_form', card: null, pending: null };
  let cardExpiresAt = 0;
  let lastSaved: { resultId: string; testId: string; reading: SheetReading } | null = null;
  /** Why the last confirmed sheet has no new result. It is the status while that sheet stays in view. */
  let unsavedStatus: 'undone' | 'skipped' | 'alreadyCorrected' | null = null;

  function setState(changes: Partial<ScanState>): void {
    const { status, card, pending } = { ...state, ...changes };
    if (status === state.status && card === state.card && pending === state.pending) return;
    state = { status, card, pending };
    listeners.forEach((listener) => listener());
  }

  function showSavedCard(card: SavedCard): void {
    const status = getCardStatus(card);
    cardExpiresAt = clock.now() + CARD_DURATION_MS;
    unsavedStatus = null;
    setState({ status, card, pending: null });
    playReadCues(context, status === 'readOk' ? 'clean' : 'flagged');
  }

  function save(sheet: Omit<PendingSheet, 'stage'>): void {
    const { test, capture, summary } = sheet;
    setState({ pending: { ...sheet, stage: 'saving' } });
    saveCapture(context, test.id, capture).then(
      (result) => {
        lastSaved = { resultId: result.id, testId: test.id, reading: capture.reading };
        showSavedCard({ ...summary, resultId: result.id, isDisputed: hasDisputedResult(database, result) });
        // The review queue works without pictures, so their failure is not the teacher's concern.
        storeReviewPictures(context, test, result, capture).catch(() => undefined);
      },
      (error) => {
        const stage = error instanceof StorageFullError ? 'storageFull' : 'saveFailed';
        setState({ status: 'paused', card: null, pending: { ...sheet, stage } });
        playReadCues(context, 'flagged');
      },
    );
  }

  /** After Edit the sheet is often still on the desk, and reading it again would undo the corrections. */
  function isCorrectedSheet(test: Test, reading: SheetReading): boolean {
    if (lastSaved?.testId !== test.id || !hasSameIdentity(lastSaved.reading, reading)) return false;
    if (countDifferingAnswers(lastSaved.reading, reading) > 0) return false;
    return getResult(database, lastSaved.resultId)?.isEdited ?? false;
  }

  function receiveSheet(test: Test, { capture, trigger }: NonNullable<TrackedFrame['confirmed']>): void {
    const sheet = { test, capture, summary: summarizeReading(database, test, capture.reading) };
    if (trigger === 'lock' && isCorrectedSheet(test, capture.reading)) {
      unsavedStatus = 'alreadyCorrected';
    } else if (trigger === 'shutter' && isEmptySheet(capture.reading)) {
      setState({ card: null, pending: { ...sheet, stage: 'askingEmpty' } });
    } else if (trigger === 'shutter' && sheet.summary.earlierResult) {
      setState({ card: null, pending: { ...sheet, stage: 'askingReplace' } });
    } else {
      save(sheet);
    }
  }

  function getStatus(test: Test, card: SavedCard | null, status: TrackingStatus): ScanStatus {
    if (status !== 'alreadyRead' && status !== 'possiblyRead') return status;
    if (card) return getCardStatus(card);
    // After a switch of test, the sheet in view has a result only in the previous one.
    return unsavedStatus ?? (lastSaved?.testId === test.id ? status : 'skipped');
  }

  function showStatus(test: Test, { status }: TrackedFrame): void {
    const card = clock.now() < cardExpiresAt ? state.card : null;
    setState({ card, status: getStatus(test, card, status) });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    processFrame(frame, { test, isAutoRead, isPaused }) {
      const readingMode = isAutoRead ? 'auto' : 'manual';
      const trackedFrame = tracker.processFrame(frame, {
        templateId: getTemplateId(test.questionCount, test.optionCount),
        mode: isPaused || state.pending ? 'paused' : readingMode,
      });
      if (trackedFrame.confirmed) receiveSheet(test, trackedFrame.confirmed);
      if (state.pending?.stage !== 'saving') showStatus(test, trackedFrame);
      return trackedFrame;
    },
    pressShutter: tracker.pressShutter,
    acceptPending() {
      const { pending } = state;
      if (!pending || pending.stage === 'saving') return;
      if (pending.stage === 'askingEmpty' && pending.summary.earlierResult) {
        setState({ pending: { ...pending, stage: 'askingReplace' } });
        return;
      }
      // The key or the roster may have changed while the sheet was pending.
      const test = getTest(database, pending.test.id) ?? pending.test;
      save({ ...pending, test, summary: summarizeReading(database, test, pending.capture.reading) });
    },
    discardPending() {
      if (!state.pending || state.pending.stage === 'saving') return;
      unsavedStatus = 'skipped';
      setState({ pending: null });
    },
    undo(resultId) {
      undoResult(database, resultId);
      if (lastSaved?.resultId === resultId) unsavedStatus = 'undone';
      if (state.card?.resultId === resultId) setState({ card: null });
    },
    restart() {
      tracker.restart();
      setState({ status: 'no_form', card: null });
    },
  };
}
