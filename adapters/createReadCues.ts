import type { ReadCues } from '@/types/camera';

export function createReadCues(): ReadCues {
  return { playSound: () => undefined, vibrate: () => undefined };
}
