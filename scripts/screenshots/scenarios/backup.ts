import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import type { Preview } from '@/scripts/preview/openPreview';
import type { Scenario } from '@/scripts/screenshots/scenario';
import type { StorageContext } from '@/types/dependencies';

function seedResults(storage: StorageContext): void {
  addSampleResults(storage, loadSampleClass(storage).testId);
}

async function openBackupScreen({ t, tap }: Preview): Promise<void> {
  await tap(t('common.tabs.Settings'), 'tab');
  await tap(new RegExp(t('settings.backup')));
}

async function chooseFile(preview: Preview, buttonText: string, bytes: Uint8Array): Promise<void> {
  // The double-tap guard ignores a tap straight after the last task.
  await preview.page.waitForTimeout(400);
  await preview.pickFile(() => preview.tap(new RegExp(buttonText)), { name: 'backup.zip', bytes });
}

/** Makes each read of the picked file slow, so that the progress view stays. */
function slowDownFileReads({ page }: Preview): Promise<unknown> {
  return page.evaluate(`{
    const read = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = function () {
      return new Promise((resolve) => setTimeout(() => resolve(read.call(this)), 300));
    };
  }`);
}

export const scenarios: Scenario[] = [
  {
    isDense: true,
    seed: seedResults,
    async run(preview, capture) {
      const { t } = preview;
      await openBackupScreen(preview);
      await capture('backup-first');
      const { bytes } = await preview.receiveFile(() => preview.tap(t('backup.backUp')));
      await capture('backup-shared');
      await chooseFile(preview, t('backup.restoreTitle'), bytes.subarray(0, 2000));
      await capture('backup-refused');
      await chooseFile(preview, t('backup.restoreTitle'), bytes);
      await capture('backup-preview');
      await preview.pressPanelButtons('Disk full');
      await preview.tap(t('backup.preview.replace'));
      await capture('backup-storage-full');

      await preview.pressPanelButtons('Disk full', 'Clear all data');
      await openBackupScreen(preview);
      await capture('backup-empty');
      await slowDownFileReads(preview);
      await chooseFile(preview, t('backup.chooseFile'), bytes);
      await preview.getByText(/^%?[3-6]\d%?$/).waitFor();
      await capture('backup-progress');
      await preview.tap(t('backup.preview.restore'));
      await capture('backup-restored');
    },
  },
];
