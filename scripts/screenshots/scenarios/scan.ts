import { MAX_NAME_LENGTH } from '@/constants/limits';
import { addSampleResults, loadSampleClass, SAMPLE_KEY } from '@/dev/sample/sampleData';
import { holdResultCard, releaseResultCard } from '@/scripts/preview/holdResultCard';
import type { Preview } from '@/scripts/preview/openPreview';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { getTest } from '@/services/tests/getTest';
import { createTest } from '@/services/tests/saveTest';
import type { StorageContext } from '@/types/dependencies';

const LONG_NAME = 'Muhammed Abdurrahman Şerafettin Büyükkaraosmanoğlu '.repeat(2).slice(0, MAX_NAME_LENGTH);

function seedLongNames(storage: StorageContext): void {
  const { testId, studentIds } = loadSampleClass(storage);
  storage.database.run('UPDATE students SET name = ? WHERE id = ?', [LONG_NAME, studentIds[0]]);
  createTest(storage, {
    ...getTest(storage.database, testId)!,
    name: 'Second term general biology and chemistry assessment for all ninth grade classes',
    date: '2099-01-01',
    questionCount: 40,
    usedQuestionCount: 40,
    keys: { A: Array.from(SAMPLE_KEY.repeat(2).replace('BDA', 'AAB')) },
  });
}

function openScan(preview: Preview): Promise<void> {
  return preview.tap(preview.t('common.tabs.Scan'), 'tab');
}

async function captureCard(
  preview: Preview,
  sheetLabel: string,
  capture: () => Promise<void>,
): Promise<void> {
  await holdResultCard(preview.page);
  await preview.pressPanelButtons(sheetLabel);
  await preview.getByRole('region', preview.t('scan.card.label')).waitFor();
  await capture();
  await releaseResultCard(preview.page);
}

export const scenarios: Scenario[] = [
  {
    seed: loadSampleClass,
    isDense: true,
    async run(preview, capture) {
      const { t } = preview;
      await openScan(preview);
      await preview.getByText(t('scan.status.no_form')).waitFor();
      await capture('scan-align');
      await captureCard(preview, 'Sample sheet', () => capture('scan-result'));
      await captureCard(preview, 'Doubtful sheet', () => capture('scan-doubtful'));
      await captureCard(preview, "Unknown student's sheet", () => capture('scan-unknown-student'));
      await captureCard(preview, 'Sheet without a valid group', () => capture('scan-group-missing'));
      await captureCard(preview, 'Same number, other answers', () => capture('scan-replaced'));
      await capture('scan-recent');
      await preview.pressPanelButtons('Sheet without a number');
      await preview.getByText(t('scan.status.possiblyRead')).waitFor();
      await capture('scan-possibly-read');
      await preview.pressPanelButtons('40-question sheet');
      await preview.getByText(t('scan.status.formMismatch')).waitFor();
      await capture('scan-form-mismatch');
      await preview.tap(t('scan.reading.autoLight'), 'switch');
      await preview.pressPanelButtons('Disk full', "Next student's sheet");
      await preview.getByText(t('scan.card.storageFull')).waitFor();
      await capture('scan-storage-full');
      await preview.tap(t('common.close'));
      await capture('scan-leave-dialog');
    },
  },
  {
    seed: (storage) => addSampleResults(storage, loadSampleClass(storage).testId),
    isDense: true,
    async run(preview, capture) {
      const { t } = preview;
      await openScan(preview);
      await preview.tap(t('scan.settings'));
      await capture('scan-settings');
      await preview.tap(t('common.close'));
      await preview.tap(t('scan.reading.autoRead'), 'switch');
      await preview.tap(t('scan.reading.autoLight'), 'switch');
      await preview.tap(t('scan.reading.brighter'));
      await preview.pressPanelButtons('Same number, other answers');
      await preview.getByText(t('scan.status.awaitingShutter')).waitFor();
      await capture('scan-manual');
      await preview.tap(t('scan.shutter'));
      await preview.getByText(t('scan.replace.title')).waitFor();
      await capture('scan-replace-dialog');
      await preview.tap(t('scan.replace.cancel'));
      await preview.pressPanelButtons('Empty sheet');
      await preview.getByText(t('scan.status.emptySheet')).waitFor();
      await preview.tap(t('scan.shutter'));
      await preview.getByText(t('scan.empty.title')).waitFor();
      await capture('scan-empty-dialog');
      await preview.tap(t('common.cancel'));
      for (const [label, name] of [
        ['Camera interrupted', 'scan-interrupted'],
        ['Camera not yet asked', 'scan-not-asked'],
        ['Camera denied', 'scan-denied'],
        ['No camera', 'scan-no-camera'],
        ['Camera error', 'scan-camera-error'],
      ]) {
        await preview.pressPanelButtons(label);
        await capture(name);
      }
    },
  },
  {
    seed: seedLongNames,
    isDense: true,
    async run(preview, capture) {
      await openScan(preview);
      await captureCard(preview, '40-question sheet', () => capture('scan-long-names'));
      await preview.page.getByRole('heading').last().click();
      await capture('scan-test-picker');
    },
  },
  {
    async run(preview, capture) {
      await openScan(preview);
      await capture('scan-no-test');
    },
  },
];
