import type { ComponentType } from 'react';

import type { GrayFrame } from './reader';

export interface CameraViewProps {
  isActive: boolean;
  onFrame(frame: GrayFrame): void;
}

export interface Camera {
  View: ComponentType<CameraViewProps>;
}

export interface ReadCues {
  playSound(kind: 'clean' | 'flagged'): void;
  vibrate(kind: 'clean' | 'flagged'): void;
}
