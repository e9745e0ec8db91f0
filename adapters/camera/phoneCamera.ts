import type { Camera } from '@/types/camera';

export const phoneCamera: Camera = { View: () => null };
