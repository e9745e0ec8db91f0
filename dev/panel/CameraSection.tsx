import type { DevEnvironment } from '@/dev/loadDevEnvironment';

export function CameraSection(_props: { environment: DevEnvironment }): null {
  return null;
}
