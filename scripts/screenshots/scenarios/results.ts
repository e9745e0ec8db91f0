import {
  createSampleReading,
  loadSampleClass,
  SAMPLE_KEY,
  SAMPLE_READING,
  SAMPLE_STUDENTS,
} from '@/dev/sample/sampleData';
import type { Preview } from '@/scripts/preview/openPreview';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { scrollBy } from '@/scripts/screenshots/scrollBy';
import { seedScannedSheet } from '@/scripts/screenshots/seedScannedSheet';
import { saveReading } from '@/services/results/saveReading';
import { createStudent } from '@/services/roster/students';
import { requireTest } from '@/services/tests/getTest';
import { updateTest } from '@/services/tests/saveTest';
import type { StorageContext } from '@/types/dependencies';

const GROUP_B_KEY = 'CEBDACBEDABDCAEEBCDA';
const LONG_STUDENT = {
  number: '00047',
  name: 'Muhammed Abdurrahman Gökberk Şehzade Karaosmanoğlu Küçükçekmecelioğlu Örnekçiler',
};

/** The sample test with two groups, a weight, a cancelled question and a student with the longest name. */
function seedTest(storage: StorageContext): string {
  const { testId, classId } = loadSampleClass(storage);
  createStudent(storage, { ...LONG_STUDENT, classId });
  updateTest(storage, testId, {
    ...requireTest(storage.database, testId),
    groups: ['A', 'B'],
    pointPerQuestion: 2.5,
    keys: { A: [...SAMPLE_KEY.slice(0, 8), 'X', ...SAMPLE_KEY.slice(9)], B: [...GROUP_B_KEY] },
  });
  return testId;
}

async function tapText(preview: Preview, text: string | RegExp): Promise<void> {
  // useAction ignores a tap that follows another within the double-tap interval.
  await preview.page.waitForTimeout(350);
  await preview.getByText(text).last().click();
}

async function openTest(preview: Preview): Promise<void> {
  await preview.tap(preview.t('common.tabs.Tests'), 'tab');
  await tapText(preview, 'Biology midterm');
}

const detailScenario: Scenario = {
  isDense: true,
  async seed(storage) {
    const reading = { ...SAMPLE_READING, answers: 'BDEC*B-DCEACAAAA--CE', uncertainQuestions: [4] };
    await seedScannedSheet(storage, seedTest(storage), reading, SAMPLE_STUDENTS[0], ['sheet', 'question']);
  },
  async run(preview, capture) {
    const { t } = preview;
    await openTest(preview);
    await tapText(preview, SAMPLE_STUDENTS[0].name);
    await capture('result-provisional');
    await scrollBy(preview, 460);
    await capture('result-answers');
    await preview.tap(t('results.tabs.sheet'), 'tab');
    await capture('result-sheet');
    await preview.tap(t('results.tabs.answers'), 'tab');
    await tapText(preview, t('results.notice.uncertain'));
    await capture('result-question');
    await preview.tap('B', 'radio');
    await capture('result-edited');
    await tapText(preview, t('common.undo'));
    await tapText(preview, t('common.group', { group: 'A' }));
    await capture('result-group');
    await preview.tap(t('common.close'));
    await preview.tap(t('results.delete.action'));
    await capture('result-delete');
  },
};

const flagsScenario: Scenario = {
  isDense: true,
  seed(storage) {
    const testId = seedTest(storage);
    saveReading(storage, testId, {
      ...SAMPLE_READING,
      studentNumber: LONG_STUDENT.number,
      answers: SAMPLE_KEY,
    });
    saveReading(storage, testId, { ...SAMPLE_READING, studentNumber: '47???', group: '-' });
  },
  async run(preview, capture) {
    const { t } = preview;
    await openTest(preview);
    await tapText(preview, t('common.unknownStudent'));
    await capture('result-unknown');
    await tapText(preview, t('results.chooseStudent'));
    await capture('result-students');
    await preview.fill(t('results.picker.search'), 'Zzz');
    await capture('result-no-match');
    await preview.fill(t('results.picker.search'), '00047');
    await tapText(preview, LONG_STUDENT.name);
    await capture('result-conflict');
    await tapText(preview, t('results.conflict.existingSheet'));
    await capture('result-assigned');
    await preview.getByRole('button', t('common.undo')).waitFor({ state: 'hidden' });
    await capture('result-disputed');
    await scrollBy(preview, 3000);
    await capture('result-bottom');
  },
};

const manualEntryScenario: Scenario = {
  isDense: true,
  seed: seedTest,
  async run(preview, capture) {
    const { t } = preview;
    await openTest(preview);
    await tapText(preview, t('statistics.start.manualEntry'));
    await capture('manual-entry-empty');
    await preview.tap(t('results.manualEntry.save'));
    await capture('manual-entry-errors');
    await tapText(preview, t('results.chooseStudent'));
    await tapText(preview, LONG_STUDENT.name);
    await preview.tap(t('common.group', { group: 'A' }), 'radio');
    for (const [index, letter] of Array.from('BDC').entries()) {
      await preview.tap(t('results.answers.option', { number: index + 1, letter }), 'checkbox');
    }
    await capture('manual-entry-filled');
  },
};

async function seedReviewQueue(storage: StorageContext): Promise<void> {
  const testId = seedTest(storage);
  const uncertainReading = { ...createSampleReading(1), answers: SAMPLE_KEY, uncertainQuestions: [7] };
  await seedScannedSheet(storage, testId, uncertainReading, SAMPLE_STUDENTS[1], ['question']);
  const unknownReading = { ...createSampleReading(2), studentNumber: '47???', group: '-' };
  await seedScannedSheet(storage, testId, unknownReading, LONG_STUDENT, ['identity']);
  saveReading(storage, testId, { ...createSampleReading(3), answers: GROUP_B_KEY });
  saveReading(storage, testId, SAMPLE_READING);
  const rivalReading = { ...createSampleReading(9), studentNumber: SAMPLE_READING.studentNumber };
  await seedScannedSheet(storage, testId, rivalReading, { ...SAMPLE_STUDENTS[9], number: '00123' }, [
    'identity',
  ]);
  saveReading(storage, testId, { ...createSampleReading(5), uncertainQuestions: [12] });
}

const reviewScenario: Scenario = {
  isDense: true,
  seed: seedReviewQueue,
  async run(preview, capture) {
    const { t } = preview;
    await openTest(preview);
    await tapText(preview, t('common.reviewCount', { count: 6 }));
    await capture('review-question');
    await tapText(preview, 'A');
    await capture('review-student');
    await tapText(preview, LONG_STUDENT.name);
    await capture('review-group-missing');
    await tapText(preview, t('common.group', { group: 'A' }));
    await capture('review-group-suggested');
    await tapText(preview, t('common.group', { group: 'B' }));
    await capture('review-dispute');
    await tapText(preview, t('review.dispute.keep'));
    await capture('review-no-picture');
    await tapText(preview, t('review.skip'));
    await capture('review-skipped');
    await tapText(preview, t('review.finished.reviewSkipped'));
    await tapText(preview, t('common.blank'));
    await capture('review-finished');
  },
};

const rescanScenario: Scenario = {
  isDense: true,
  seed(storage) {
    const testId = seedTest(storage);
    saveReading(storage, testId, { ...SAMPLE_READING, studentNumber: '0012?' });
    saveReading(storage, testId, { ...SAMPLE_READING, answers: `-*${SAMPLE_READING.answers.slice(2)}` });
    saveReading(storage, testId, SAMPLE_READING);
  },
  async run(preview, capture) {
    const { t } = preview;
    await openTest(preview);
    await tapText(preview, t('common.reviewCount', { count: 2 }));
    await capture('review-student-rescanned');
    await tapText(preview, t('review.skip'));
    await capture('review-dispute-rescanned');
  },
};

const replacementScenario: Scenario = {
  seed(storage) {
    const testId = seedTest(storage);
    saveReading(storage, testId, SAMPLE_READING);
    saveReading(storage, testId, SAMPLE_READING);
  },
  async run(preview, capture) {
    const { t } = preview;
    await openTest(preview);
    await preview.tap(t('common.moreActions'));
    await tapText(preview, t('tests.actions.manualEntry'));
    await tapText(preview, t('results.chooseStudent'));
    await tapText(preview, SAMPLE_STUDENTS[0].name);
    await preview.tap(t('common.group', { group: 'A' }), 'radio');
    await preview.tap(t('results.manualEntry.save'));
    await capture('manual-entry-replace');
    await preview.tap(t('common.cancel'));
    await preview.tap(t('common.back'));
    await tapText(preview, SAMPLE_STUDENTS[0].name);
    await tapText(preview, new RegExp(t('results.duplicate')));
    await capture('result-superseded');
  },
};

export const scenarios: Scenario[] = [
  replacementScenario,
  detailScenario,
  flagsScenario,
  manualEntryScenario,
  reviewScenario,
  rescanScenario,
];
