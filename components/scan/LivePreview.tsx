import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useAppContext } from '@/hooks/useAppContext';
import { useSettings } from '@/hooks/useSettings';
import { FORM_HEIGHT_MM, FORM_WIDTH_MM } from '@/services/forms/geometry';
import { createExposureController } from '@/services/scan/exposure';
import type { CameraFrame } from '@/types/camera';
import type { Point } from '@/types/forms';
import type { TrackedFrame } from '@/types/scan';

import { MarkerBrackets } from './MarkerBrackets';

/** After a slow frame, an animation's first timestamp can precede its start, and Easing.linear would extrapolate. */
function clampProgress(progress: number): number {
  'worklet';
  return Math.max(0, progress);
}

/** One frame interval, so that the brackets move continuously. */
const BRACKET_TIMING = { duration: 100, easing: clampProgress };
const GUIDE_CENTER_RATIO = 0.46;

export interface FrameHandlers {
  onFrame(frame: CameraFrame): TrackedFrame;
  /** Called each time the camera starts, or will resume after an interruption. Its identity must be stable. */
  onStart(): void;
}

interface LivePreviewProps extends FrameHandlers {
  isActive: boolean;
  isTorchOn: boolean;
  onInterruption(): void;
  onError(): void;
}

/** Where the brackets rest while no form is in view. */
function getGuideCorners({ width, height }: LayoutRectangle): Point[] {
  const halfHeight = Math.min(height * 0.24, (width * 0.36 * FORM_HEIGHT_MM) / FORM_WIDTH_MM);
  const halfWidth = (halfHeight * FORM_WIDTH_MM) / FORM_HEIGHT_MM;
  const [left, right] = [width / 2 - halfWidth, width / 2 + halfWidth];
  const [top, bottom] = [height * GUIDE_CENTER_RATIO - halfHeight, height * GUIDE_CENTER_RATIO + halfHeight];
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Starts at the view's top-left, so that the brackets do not cross on their way to a rotated sheet. */
function listCoordinates(corners: Point[]): number[] {
  const distances = corners.map(({ x, y }) => x + y);
  const firstIndex = distances.indexOf(Math.min(...distances));
  return [...corners.slice(firstIndex), ...corners.slice(0, firstIndex)].flatMap(({ x, y }) => [x, y]);
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The camera's picture with the brackets and the exposure. A frame renders it again only to change the exposure. */
export function LivePreview({
  isActive,
  isTorchOn,
  onFrame,
  onStart,
  onInterruption,
  onError,
}: LivePreviewProps): ReactElement {
  const { camera, clock } = useAppContext();
  const [settings] = useSettings();
  const [steerExposure] = useState(() => createExposureController(clock));
  const [autoExposureEv, setAutoExposureEv] = useState(0);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const coordinates = useSharedValue([0, 0, 0, 0, 0, 0, 0, 0]);
  const lockProgress = useSharedValue(0);

  useEffect(() => {
    if (isActive) onStart();
  }, [isActive, onStart]);

  function showTrackedFrame(frame: CameraFrame, trackedFrame: TrackedFrame): void {
    if (settings.autoLight) setAutoExposureEv(steerExposure(trackedFrame.analysis));
    if (!layout) return;
    const viewCorners = trackedFrame.corners && frame.mapToView(trackedFrame.corners);
    coordinates.set(withTiming(listCoordinates(viewCorners ?? getGuideCorners(layout)), BRACKET_TIMING));
    lockProgress.set(withTiming(trackedFrame.lockProgress, BRACKET_TIMING));
  }

  function processFrame(frame: CameraFrame): void {
    try {
      showTrackedFrame(frame, onFrame(frame));
    } catch {
      // No error boundary covers a frame callback: the app would close, as when Skia runs out of memory.
      onError();
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => {
        setLayout(nativeEvent.layout);
        coordinates.set(listCoordinates(getGuideCorners(nativeEvent.layout)));
      }}
    >
      <camera.View
        isActive={isActive}
        exposureEv={settings.autoLight ? autoExposureEv : settings.exposureEv}
        isTorchOn={isTorchOn}
        onFrame={processFrame}
        onInterruption={onInterruption}
        onError={onError}
      />
      {layout && <MarkerBrackets coordinates={coordinates} lockProgress={lockProgress} />}
      {isActive && <KeepAwake />}
    </View>
  );
}
