import type { Skia } from '@shopify/react-native-skia';

import type { Point, TemplateId } from './forms';

/** The phone passes the native `Skia`; Node and the browser pass `JsiSkApi(CanvasKit)`. */
export type SkiaApi = typeof Skia;

/** An 8-bit luminance image. bytesPerRow can exceed width. */
export interface GrayFrame {
  width: number;
  height: number;
  bytesPerRow: number;
  pixels: Uint8Array;
}

/** Corner marker centres in frame pixels: the form's top-left, top-right, bottom-right and bottom-left. */
export type Corners = readonly [Point, Point, Point, Point];

export interface FrameBrightness {
  /** Luminance (0 to 255) of the paper, or of the frame's bright areas when no form is found. */
  paperLevel: number;
  /** Fraction (0 to 1) of that same area whose highlights are clipped. */
  clippedRatio: number;
}

export interface FrameAnalysis {
  /** null when the frame holds no form. */
  corners: Corners | null;
  brightness: FrameBrightness;
}

export interface SheetReading {
  templateId: TemplateId;
  /** One character per column: a digit, or `?` when blank, doubled or unclear. */
  studentNumber: string;
  /** `A` to `D`, `-` when blank, `?` when doubled or unclear. */
  group: string;
  /** One character per question row: `A` to `E`, `-` when blank, `*` when several bubbles are filled. */
  answers: string;
  /** Question numbers, counted from 1, in ascending order. */
  uncertainQuestions: number[];
}

export type RejectionReason =
  'no_form' | 'too_far' | 'too_dark' | 'blurred' | 'glare' | 'covered' | 'unknown_form';

export type ReadOutcome =
  | { status: 'read'; reading: SheetReading; corners: Corners }
  | { status: 'rejected'; reason: RejectionReason };
