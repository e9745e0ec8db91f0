import { Platform } from 'react-native';
import type { CameraDevice } from 'react-native-vision-camera';

import { MAX_EXPOSURE_EV } from '@/constants/exposure';

/** Returns the argument of setExposureBias: EV on iOS, and on Android an index whose step is not exposed. */
export function convertExposure(
  exposureEv: number,
  { minExposureBias, maxExposureBias }: Pick<CameraDevice, 'minExposureBias' | 'maxExposureBias'>,
): number {
  if (Platform.OS === 'ios') return Math.min(maxExposureBias, Math.max(minExposureBias, exposureEv));
  const limit = exposureEv < 0 ? minExposureBias : maxExposureBias;
  return Math.round((Math.abs(exposureEv) / MAX_EXPOSURE_EV) * limit);
}
