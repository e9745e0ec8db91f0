import type { Scenario } from '@/scripts/screenshots/scenario';

export const scenarios: Scenario[] = [
  {
    isDense: true,
    databaseBytes: new Uint8Array(8192).fill(7),
    async run(preview, capture) {
      await capture('recovery-damaged');
      await preview.tap(preview.t('common.retry'));
      await capture('recovery-retry-failed');
    },
  },
  {
    seed: ({ connection }) => connection.execute('PRAGMA user_version = 999'),
    run: (_preview, capture) => capture('recovery-newer'),
  },
  {
    // The first migration then finds its tables in place, and fails.
    seed: ({ connection }) => connection.execute('PRAGMA user_version = 0'),
    run: (_preview, capture) => capture('recovery-unexpected'),
  },
];
