import type { Camera } from '@/types/camera';

/** The browser preview has no device camera. */
export const absentCamera: Camera = {
  subscribe(listener) {
    listener({ availability: 'noCamera', hasTorch: false });
    return () => undefined;
  },
  requestPermission: async () => undefined,
  View: () => null,
};
