import { MAX_NAME_LENGTH } from '@/constants/limits';
import { addSampleResults, loadSampleClass, SAMPLE_KEY } from '@/dev/sample/sampleData';
import type { Preview } from '@/scripts/preview/openPreview';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { scrollBy } from '@/scripts/screenshots/scrollBy';
import { createClass } from '@/services/roster/classes';
import { requireTest } from '@/services/tests/getTest';
import { createTest } from '@/services/tests/saveTest';
import type { StorageContext } from '@/types/dependencies';

const LONG_NAME = 'Cell division, inheritance and the foundations of modern genetics: second written exam';

function seedTests(storage: StorageContext): void {
  const { schoolId, classId, testId } = loadSampleClass(storage);
  addSampleResults(storage, testId);
  const otherClassIds = ['9-C', '10-A', '11-D'].map((name) => createClass(storage, schoolId, name));
  const sampleTest = requireTest(storage.database, testId);
  const key = Array.from(SAMPLE_KEY);
  createTest(storage, {
    ...sampleTest,
    name: LONG_NAME.slice(0, MAX_NAME_LENGTH),
    date: '2026-12-18',
    classIds: [classId, ...otherClassIds],
  });
  createTest(storage, {
    ...sampleTest,
    name: 'Ecology quiz',
    date: '2026-12-22',
    groups: ['A', 'B', 'C', 'D'],
    keys: { A: ['B', 'AD', 'X', ...key.slice(3)], B: key.slice(0, 12) },
  });
}

async function openTest({ t, tap }: Preview, name: RegExp): Promise<void> {
  await tap(t('common.tabs.Tests'), 'tab');
  await tap(name);
}

export const scenarios: Scenario[] = [
  {
    async run({ t, tap }, capture) {
      await tap(t('common.tabs.Tests'), 'tab');
      await capture('tests-no-class');
    },
  },
  {
    seed: (storage) =>
      storage.database.run('DELETE FROM tests WHERE id = ?', [loadSampleClass(storage).testId]),
    async run({ t, tap }, capture) {
      await tap(t('common.tabs.Tests'), 'tab');
      await capture('tests-no-test');
    },
  },
  {
    seed: seedTests,
    isDense: true,
    async run(preview, capture) {
      const { t, tap, fill } = preview;
      await tap(t('common.tabs.Tests'), 'tab');
      await capture('tests-list');
      await fill(t('tests.search'), 'zoology');
      await capture('tests-no-match');
      await tap(t('tests.create'));
      await capture('test-edit-new');
      await tap(t('tests.edit.next'));
      await capture('test-edit-errors');
      await fill(t('tests.edit.name'), 'Genetics');
      await tap('9-B', 'checkbox');
      await tap(/^25/, 'radio');
      await preview.getByText(t('tests.edit.groupsHint')).scrollIntoViewIfNeeded();
      await capture('test-edit-form-type');
      await scrollBy(preview, 3000);
      await capture('test-edit-end');
      await tap(t('tests.edit.next'));
      await capture('answer-key-empty');
      await tap(t('common.back'));
      await tap(t('common.back'));
      await capture('test-edit-unsaved');
    },
  },
  {
    seed: seedTests,
    isDense: true,
    async run(preview, capture) {
      const { t, tap } = preview;
      await openTest(preview, /Ecology quiz/);
      await tap(new RegExp(t('common.group', { group: 'A' })), 'tab');
      await capture('answer-key-draft');
      await tap(t('answerKey.questionOptions', { number: 2 }));
      await capture('answer-key-question');
      await tap(t('answerKey.cancel'), 'switch');
      await capture('answer-key-cancelled');
      await tap(t('common.done'));
      await tap(t('common.save'));
      await capture('answer-key-refused');
      await preview.pressPanelButtons('Doubtful sheet');
      await tap(t('answerKey.scan.open'));

      await preview.getByText(t('answerKey.scan.confirmTitle')).waitFor();
      await capture('answer-key-scanned');
    },
  },
  {
    seed: seedTests,
    isDense: true,
    async run(preview, capture) {
      const { t, tap } = preview;
      await openTest(preview, /Biology midterm/);
      await tap(t('common.moreActions'));
      await capture('test-actions');
      await tap(t('tests.actions.delete'));
      await capture('test-delete');
      await tap(t('common.cancel'));
      await tap(t('common.moreActions'));
      await tap(t('tests.actions.editDetails'));
      await capture('test-edit-locked');
      await tap(t('answerKey.title'));
      await tap(`${t('common.question', { number: 3 })}, B`, 'checkbox');
      await capture('answer-key-with-results');
      await tap(t('common.save'));
      await capture('answer-key-rescored');
    },
  },
];
