import type { Database } from '@/types/database';
import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  autoRead: true,
  autoLight: true,
  exposureEv: 0,
  penaltyRule: 'none',
  soundOnRead: true,
  vibrateOnRead: true,
  language: 'system',
  theme: 'system',
  lastScannedTestId: null,
  lastBackupAt: null,
};

export function getSettings(database: Database): Settings {
  const rows = database.getAll<{ key: string; value: string }>('SELECT key, value FROM settings');
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  };
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database.runTransaction(() => {
    for (const [key, value] of Object.entries(changes)) {
      database.run('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    }
  });
}
