import { useEffect, useState } from 'react';

import type { CameraStatus } from '@/types/camera';

import { useAppContext } from './useAppContext';

/** Returns null until the camera has answered. */
export function useCameraStatus(): CameraStatus | null {
  const { camera } = useAppContext();
  const [status, setStatus] = useState<CameraStatus | null>(null);
  useEffect(() => camera.subscribe(setStatus), [camera]);
  return status;
}
