import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { type CameraFrameOutput, type Frame, useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/types/forms';
import type { GrayFrame } from '@/types/reader';

// A new object would reconfigure the camera on every render. iOS weighs this size against the screen's, and can
// deliver 1080×1920.
const TARGET_RESOLUTION = { width: 720, height: 1280 };
/** Admits every third frame of a 30 fps stream. */
const MIN_FRAME_INTERVAL_MS = 75;
// On iOS, VisionCamera 5.2.3 rotates the points of an unrotated buffer in convertFramePointToCameraPoint.
// Camera coordinates there are the buffer's own, normalized.
const IOS_CAMERA_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

export interface LuminanceFrame extends GrayFrame {
  mapToCamera(framePoint: Point): Point;
}

interface TransferredFrame extends Omit<GrayFrame, 'pixels'> {
  buffer: ArrayBuffer;
  /** The frame's top-left, top-right and bottom-left corners in camera coordinates. */
  cameraCorners: Point[];
}

function createLuminanceFrame({ buffer, cameraCorners, ...size }: TransferredFrame): LuminanceFrame {
  const [origin, topRight, bottomLeft] = cameraCorners;
  return {
    ...size,
    pixels: new Uint8Array(buffer),
    mapToCamera(framePoint) {
      const xRatio = framePoint.x / size.width;
      const yRatio = framePoint.y / size.height;
      return {
        x: origin.x + xRatio * (topRight.x - origin.x) + yRatio * (bottomLeft.x - origin.x),
        y: origin.y + xRatio * (topRight.y - origin.y) + yRatio * (bottomLeft.y - origin.y),
      };
    },
  };
}

// Without this callback, iOS logs a warning for each dropped frame.
function ignoreDroppedFrame(): void {}

/** Returns a camera output that hands each frame's Y plane to onFrame on the JS thread, one frame at a time. */
export function useLuminanceOutput(onFrame: (frame: LuminanceFrame) => void): CameraFrameOutput {
  const [isFrameInFlight] = useState(() => createSynchronizable(false));
  const onFrameRef = useRef(onFrame);
  useEffect(() => {
    onFrameRef.current = onFrame;
  });

  const receiveFrame = useCallback(
    (frame: TransferredFrame) => {
      // The timer cannot fire before onFrame has returned or thrown.
      setTimeout(() => isFrameInFlight.setBlocking(false), MIN_FRAME_INTERVAL_MS);
      onFrameRef.current(createLuminanceFrame(frame));
    },
    [isFrameInFlight],
  );

  const isIos = Platform.OS === 'ios';
  const transferFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (isFrameInFlight.getBlocking()) return;
        const { width, height } = frame;
        const [plane] = frame.getPlanes();
        const cameraCorners = isIos
          ? IOS_CAMERA_CORNERS
          : [
              frame.convertFramePointToCameraPoint({ x: 0, y: 0 }),
              frame.convertFramePointToCameraPoint({ x: width, y: 0 }),
              frame.convertFramePointToCameraPoint({ x: 0, y: height }),
            ];
        const buffer = plane.getPixelBuffer();
        isFrameInFlight.setBlocking(true);
        // scheduleOnRN copies buffer before it returns.
        scheduleOnRN(receiveFrame, { width, height, bytesPerRow: plane.bytesPerRow, buffer, cameraCorners });
      } finally {
        frame.dispose();
      }
    },
    [isFrameInFlight, isIos, receiveFrame],
  );

  return useFrameOutput({
    targetResolution: TARGET_RESOLUTION,
    pixelFormat: 'yuv',
    // Frames are the screen's purpose, so iOS must not start them after the preview.
    allowDeferredStart: false,
    onFrame: transferFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
