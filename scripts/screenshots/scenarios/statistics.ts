import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import type { Preview } from '@/scripts/preview/openPreview';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { scrollBy } from '@/scripts/screenshots/scrollBy';
import { seedRoster, seedSimulatedResults, seedTest } from '@/scripts/support/seedSimulatedTest';
import { saveReading } from '@/services/results/saveReading';
import { requireTest } from '@/services/tests/getTest';
import { updateTest } from '@/services/tests/saveTest';
import type { StorageContext } from '@/types/dependencies';

const LONG_NAME = 'Muhammed Abdurrahman Şemsettin Karamustafaoğlu Küçükçavuşoğulları Değirmencioğlu';
const LONG_TEST_NAME = 'Second term common written examination in physics for all ninth grade classes A1';
const UNSCORED_READING = {
  templateId: 'q40-o5',
  group: '?',
  answers: '-'.repeat(40),
  uncertainQuestions: [] as number[],
} as const;

function seedSampleTest(storage: StorageContext): void {
  const { schoolId, classId, testId } = loadSampleClass(storage);
  addSampleResults(storage, testId);
  ['2026-10-05', '2026-10-26', '2026-11-16', '2026-12-14'].forEach((date, index) => {
    const quizId = seedTest(storage, { schoolId, classIds: [classId], name: `Quiz ${index + 1}`, date });
    seedSimulatedResults(storage, quizId, 22, index + 1);
  });
}

/** Has two classes, a weight, the longest names, and a cancelled, a mistaken and a two-option key entry. */
function seedSharedTest(storage: StorageContext): void {
  const { database } = storage;
  const roster = seedRoster(storage, ['9-A', '9-B'], 30);
  const testId = seedTest(storage, {
    ...roster,
    name: LONG_TEST_NAME,
    groups: ['A', 'B'],
    pointPerQuestion: 2.5,
  });
  seedSimulatedResults(storage, testId, 28);
  saveReading(storage, testId, { ...UNSCORED_READING, studentNumber: '00029' });

  const test = requireTest(database, testId);
  const key = test.keys.A ?? [];
  const editedKey = [key[0] === 'A' ? 'B' : 'A', 'X', 'BD', ...key.slice(3)];
  updateTest(storage, testId, {
    ...test,
    groups: ['A', 'B', 'C'],
    keys: { ...test.keys, A: editedKey, C: key },
  });
  database.run('UPDATE students SET name = ? WHERE number % 2 = 0', [LONG_NAME]);
  database.run(`INSERT INTO owned_products (id) VALUES ('donation')`);
}

function seedUnscoredTest(storage: StorageContext): void {
  const testId = seedTest(storage, seedRoster(storage, ['9-B'], 2));
  saveReading(storage, testId, { ...UNSCORED_READING, studentNumber: '0000?' });
}

async function openTest(preview: Preview, name: string): Promise<void> {
  await preview.tap(preview.t('common.tabs.Tests'), 'tab');
  await preview.tap(new RegExp(name));
}

async function openClassRanking(preview: Preview): Promise<void> {
  await preview.tap(/^9-B/);
  await preview.tap(preview.t('roster.class.tabs.ranking'), 'tab');
}

export const scenarios: Scenario[] = [
  {
    seed: seedSampleTest,
    isDense: true,
    async run(preview, capture) {
      const { t } = preview;
      await openTest(preview, 'Biology midterm');
      await capture('statistics-ranking');
      await scrollBy(preview, 5000);
      await scrollBy(preview, 5000);
      await capture('statistics-ranking-end');
      await preview.tap(t('statistics.tabs.frequency'), 'tab');
      await capture('statistics-frequency');
      await preview.tap(t('statistics.tabs.summary'), 'tab');
      await capture('statistics-summary');
      await preview.pressPanelButtons('Disk full');
      await preview.tap(t('statistics.export'));
      await capture('statistics-export-review');
      await preview.tap(t('statistics.exportSheet.shareAnyway'));
      await preview.getByText(t('statistics.exportSheet.failed')).waitFor();
      await capture('statistics-export-failed');
    },
  },
  {
    seed: seedSharedTest,
    isDense: true,
    async run(preview, capture) {
      const { t } = preview;
      await openTest(preview, LONG_TEST_NAME);
      await capture('statistics-shared-ranking');
      await preview.tap(t('statistics.tabs.frequency'), 'tab');
      await capture('statistics-shared-frequency');
      await scrollBy(preview, 420);
      await capture('statistics-check-key');
      await scrollBy(preview, -420);
      await preview.tap(t('common.group', { group: 'C' }), 'radio');
      await capture('statistics-empty-group');
      await preview.tap(t('statistics.tabs.summary'), 'tab');
      await scrollBy(preview, 5000);
      await capture('statistics-reliability');
      await preview.tap(t('statistics.export'));
      await capture('statistics-export-supporter');
    },
  },
  {
    seed: seedSampleTest,
    isDense: true,
    async run(preview, capture) {
      await openClassRanking(preview);
      await capture('class-ranking-filled');
      await preview.tap(preview.t('statistics.export'));
      await capture('class-ranking-export');
      await preview.tap(preview.t('common.close'));
      await preview.tap(/00127/);
      await capture('student-scores-filled');
    },
  },
  {
    seed: loadSampleClass,
    isDense: true,
    async run(preview, capture) {
      await openClassRanking(preview);
      await capture('class-ranking-empty');
      await preview.tap(preview.t('common.back'));
      await openTest(preview, 'Biology midterm');
      await capture('statistics-empty');
    },
  },
  {
    seed: seedUnscoredTest,
    async run(preview, capture) {
      await openTest(preview, 'Physics final');
      await capture('statistics-unscored-ranking');
      await preview.tap(preview.t('statistics.tabs.summary'), 'tab');
      await capture('statistics-unscored-summary');
    },
  },
];
