import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef, useCameraDevice } from 'react-native-vision-camera';

import type { CameraViewProps } from '@/types/camera';
import type { Point } from '@/types/forms';

import { convertExposure } from './convertExposure';
import { useLuminanceOutput } from './useLuminanceOutput';

// CameraX rejects a request that a newer one or a stop has cancelled. Camera's `exposure` and `torchMode` props
// would pass that to onError, so the controller is called directly.
function ignoreCancelledRequest(): void {}

function mapCameraPointsToView(camera: CameraRef | null, cameraPoints: Point[]): Point[] | null {
  try {
    return camera && cameraPoints.map((point) => camera.convertCameraPointToViewPoint(point));
  } catch {
    // The conversion throws until the preview has started.
    return null;
  }
}

export function PhoneCameraView({
  isActive,
  exposureEv,
  isTorchOn,
  onFrame,
  onInterruption,
  onError,
}: CameraViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const cameraRef = useRef<CameraRef>(null);
  /** 0 while the camera is stopped. The end of an interruption counts as a start. */
  const [startCount, setStartCount] = useState(0);
  const frameOutput = useLuminanceOutput(({ mapToCamera, ...frame }) => {
    // A frame can be in flight when the screen is left.
    if (!isActive || !cameraRef.current) return;
    onFrame({
      ...frame,
      mapToView: (framePoints) => mapCameraPointsToView(cameraRef.current, framePoints.map(mapToCamera)),
    });
  });

  // A stop resets both settings, so they are applied after each start.
  const isStarted = startCount > 0;
  const exposureBias = isStarted && device?.supportsExposureBias ? convertExposure(exposureEv, device) : null;
  const canSetTorch = isStarted && device?.hasTorch;
  useEffect(() => {
    if (exposureBias === null) return;
    cameraRef.current?.controller?.setExposureBias(exposureBias).catch(ignoreCancelledRequest);
  }, [exposureBias, startCount]);
  useEffect(() => {
    if (!canSetTorch) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreCancelledRequest);
  }, [canSetTorch, isTorchOn, startCount]);

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[frameOutput]}
      isActive={isActive}
      // The reader accepts any rotation, and the accelerometer is erratic on a phone that is held flat.
      orientationSource="interface"
      resizeMode="cover"
      // iOS otherwise mutes the read's vibration while the camera runs.
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setStartCount((count) => count + 1)}
      onStopped={() => setStartCount(0)}
      onInterruptionStarted={(reason) => {
        if (reason !== 'video-device-not-available-in-background') onInterruption();
      }}
      onInterruptionEnded={() => setStartCount((count) => count + 1)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
