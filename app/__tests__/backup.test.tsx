import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { loadSampleClass } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { createPickedFile } from '@/scripts/support/createPickedFile';
import { BACKUP_LIMITS } from '@/services/backup/limits';
import { createBackupBytes, dumpSchoolData, seedSchoolData } from '@/test/support/backups';
import { pressWhenEnabled } from '@/test/support/pressWhenEnabled';
import { renderApp } from '@/test/support/renderApp';

let backupBytes;

beforeAll(async () => {
  const source = await createNodeStorage();
  await seedSchoolData(source);
  backupBytes = await createBackupBytes(source);
});
afterEach(() => jest.restoreAllMocks());

async function openBackupScreen(seed, pickedFile = null) {
  const app = await renderApp({ seed, overrides: { filePicker: { pickFile: async () => pickedFile } } });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressWhenEnabled(/Backup and restore/);
  return app;
}

async function previewBackup() {
  const file = { ...createPickedFile(backupBytes), release: jest.fn() };
  const app = await openBackupScreen(loadSampleClass, file);
  await pressWhenEnabled(/Restore from a backup/);
  await screen.findByText('This replaces everything on this phone');
  return { ...app, file, dataBefore: dumpSchoolData(app.storage) };
}

/** Starts a restore that waits at its first picture until resume is called. */
async function startPausedRestore() {
  const app = await previewBackup();
  const { readBytes } = app.file;
  let resume;
  const pause = new Promise((resolve) => (resume = resolve));
  app.file.readBytes = jest.fn((...range) => pause.then(() => readBytes(...range)));
  await pressWhenEnabled('Replace my data');
  await waitFor(() => expect(app.file.readBytes).toHaveBeenCalled());
  return { ...app, resume: () => act(async () => resume()) };
}

test('the preview compares the backup with the phone', async () => {
  await previewBackup();

  expect(screen.getByLabelText('Results: 0 now, 24 in the backup')).toBeOnTheScreen();
});

test('Cancel in the preview changes nothing and releases the file', async () => {
  const { storage, file, dataBefore } = await previewBackup();

  await pressWhenEnabled('Cancel');

  expect(dumpSchoolData(storage)).toEqual(dataBefore);
  expect(file.release).toHaveBeenCalledTimes(1);
});

test('a refused file is named with its cause, and released', async () => {
  const file = { ...createPickedFile(backupBytes.slice(0, -100)), release: jest.fn() };
  await openBackupScreen(loadSampleClass, file);

  await pressWhenEnabled(/Restore from a backup/);

  expect(await screen.findByText('This file is incomplete')).toBeOnTheScreen();
  expect(file.release).toHaveBeenCalledTimes(1);
});

test('a restore on a full disk says so and changes nothing', async () => {
  const { storage, faultStore, dataBefore } = await previewBackup();
  faultStore.update({ isDiskFull: true });

  await pressWhenEnabled('Replace my data');

  expect(await screen.findByText('Not enough free space')).toBeOnTheScreen();
  expect(dumpSchoolData(storage)).toEqual(dataBefore);
});

test('Back does not leave a running restore, which then completes', async () => {
  const { resume } = await startPausedRestore();

  await pressWhenEnabled('Back');
  await resume();

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('Cancel stops a running restore and changes nothing', async () => {
  const { storage, dataBefore, resume } = await startPausedRestore();

  await pressWhenEnabled('Cancel');
  await resume();

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(dumpSchoolData(storage)).toEqual(dataBefore);
});

test('a backup on a full disk says so and records no date', async () => {
  const { faultStore } = await openBackupScreen(loadSampleClass);
  faultStore.update({ isDiskFull: true });

  await pressWhenEnabled('Back up now');

  expect(await screen.findByText('Not enough free space')).toBeOnTheScreen();
  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

test('data with too many pictures can be backed up without them', async () => {
  jest.replaceProperty(BACKUP_LIMITS, 'pictureCount', 1);
  const { sharedFiles } = await openBackupScreen(seedSchoolData);
  await pressWhenEnabled('Back up now');
  await screen.findByText('Too large for one backup');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Back up now' })).toBeEnabled());

  await pressWhenEnabled(/Back up without pictures/);

  expect(await screen.findByText('Backup file created')).toBeOnTheScreen();
  expect(sharedFiles).toHaveLength(1);
});
