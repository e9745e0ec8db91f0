import { getSettings } from '@/services/settings/settings';
import type { ReadCueKind } from '@/types/camera';
import type { AppContext } from '@/types/dependencies';

export function playReadCues(
  { database, readCues }: Pick<AppContext, 'database' | 'readCues'>,
  kind: ReadCueKind,
): void {
  const { soundOnRead, vibrateOnRead } = getSettings(database);
  if (soundOnRead) readCues.playSound(kind);
  if (vibrateOnRead) readCues.vibrate(kind);
}
