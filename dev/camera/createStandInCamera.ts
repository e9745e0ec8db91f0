import type { Camera } from '@/types/camera';
import type { Dependencies } from '@/types/dependencies';

export interface StandInCamera {
  camera: Camera;
}

export function createStandInCamera(platformDependencies: Dependencies): StandInCamera {
  return { camera: platformDependencies.camera };
}
