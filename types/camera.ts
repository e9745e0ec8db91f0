import type { ComponentType } from 'react';

import type { Point } from './forms';
import type { GrayFrame } from './reader';

export interface CameraStatus {
  availability: 'ready' | 'notAsked' | 'denied' | 'noCamera';
  hasTorch: boolean;
}

/** The receiver may keep the frame: its pixels are a copy. */
export interface CameraFrame extends GrayFrame {
  /** Converts frame pixels to points of the camera view. Returns null while the preview is not showing. */
  mapToView(framePoints: readonly Point[]): Point[] | null;
}

export interface CameraViewProps {
  /** False releases the camera. */
  isActive: boolean;
  /** −MAX_EXPOSURE_EV to MAX_EXPOSURE_EV, relative to the camera's own metering. */
  exposureEv: number;
  isTorchOn: boolean;
  /** Called about ten times a second. Frames that arrive during a call are dropped. */
  onFrame(frame: CameraFrame): void;
  /** The system has taken the camera, as for another app. Frames resume by themselves. */
  onInterruption(): void;
  /** The camera has stopped. Mount the view again to retry. */
  onError(error: Error): void;
}

export interface Camera {
  /** Calls listener with the current status, and again when it may have changed. Returns the function that unsubscribes. */
  subscribe(listener: (status: CameraStatus) => void): () => void;
  /** Shows the system's prompt. The answer reaches the subscribers. */
  requestPermission(): Promise<void>;
  /** Fills its parent. Mount it only while availability is `ready`. */
  View: ComponentType<CameraViewProps>;
}

export type ReadCueKind = 'clean' | 'flagged';

/** Neither method throws: a cue that cannot play is skipped. */
export interface ReadCues {
  playSound(kind: ReadCueKind): void;
  vibrate(kind: ReadCueKind): void;
}
