import type { Camera } from '@/types/camera';

/** The browser preview has no device camera. */
export const absentCamera: Camera = { View: () => null };
