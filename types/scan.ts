import type { Corners, FrameAnalysis, GrayFrame, ReadOutcome, RejectionReason, SheetReading } from './reader';
import type { Grade, Outcome, ScanResult } from './results';
import type { Student } from './roster';

export interface FrameReader {
  analyzeFrame(frame: GrayFrame): FrameAnalysis;
  readSheet(frame: GrayFrame, analysis: FrameAnalysis): ReadOutcome;
}

/** A reading with the frame from which its pictures are cropped. */
export interface Capture {
  reading: SheetReading;
  frame: GrayFrame;
  corners: Corners;
}

/**
 * `alreadyRead` is the last captured sheet, still in view, and `possiblyRead` a sheet that cannot be told from it.
 * `notRead` follows a shutter press that captured nothing.
 */
export type TrackingStatus =
  | RejectionReason
  | 'holdStill'
  | 'awaitingShutter'
  | 'alreadyRead'
  | 'possiblyRead'
  | 'formMismatch'
  | 'emptySheet'
  | 'notRead'
  | 'paused';

export type ScanStatus =
  | TrackingStatus
  | 'readOk'
  | 'unknownStudent'
  | 'groupMissing'
  | 'needsReview'
  | 'undone'
  | 'skipped'
  | 'alreadyCorrected'
  | 'interrupted';

export interface TrackedFrame {
  analysis: FrameAnalysis;
  /** Where to draw the brackets. Unlike analysis.corners, it outlasts a dropped frame. */
  corners: Corners | null;
  /** 0 to 1. */
  lockProgress: number;
  status: TrackingStatus;
  /** Set on the one frame that confirms a sheet. */
  confirmed: { capture: Capture; trigger: 'lock' | 'shutter' } | null;
}

export interface SummaryAnswer {
  answer: string;
  /** `unscored` while the group is missing. */
  outcome: Outcome | 'uncertain' | 'unscored';
}

/** What the result card shows of a reading, saved or not. */
export interface SheetSummary {
  student: Student | null;
  rawNumber: string;
  grade: Grade;
  /** One entry per used question. */
  answers: SummaryAnswer[];
  /** The student's result that a save replaces. */
  earlierResult: ScanResult | null;
}

export interface SavedCard extends SheetSummary {
  resultId: string;
  /** True when the replaced result differs, and has gone to the review queue. */
  isDisputed: boolean;
}
