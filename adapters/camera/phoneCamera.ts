import { AppState } from 'react-native';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import type { Camera, CameraStatus } from '@/types/camera';

import { PhoneCameraView } from './PhoneCameraView';

const AVAILABILITY_BY_PERMISSION = {
  authorized: 'ready',
  'not-determined': 'notAsked',
  denied: 'denied',
  restricted: 'denied',
} as const;

const listeners = new Set<(status: CameraStatus) => void>();

async function publishStatus(): Promise<void> {
  // On Android the lookup rejects when CameraX finds no usable camera.
  const device = await getDefaultCameraDevice('back').catch(() => undefined);
  const status: CameraStatus = {
    availability: device ? AVAILABILITY_BY_PERMISSION[VisionCamera.cameraPermissionStatus] : 'noCamera',
    hasTorch: device?.hasTorch ?? false,
  };
  listeners.forEach((listener) => listener(status));
}

export const phoneCamera: Camera = {
  subscribe(listener) {
    listeners.add(listener);
    void publishStatus();
    // The permission can change in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void publishStatus();
    });
    return () => {
      subscription.remove();
      listeners.delete(listener);
    };
  },
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    await publishStatus();
  },
  View: PhoneCameraView,
};
