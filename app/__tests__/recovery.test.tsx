import { screen, userEvent, waitFor } from '@testing-library/react-native';
import initializeSqlJs from 'sql.js';

import { createSqlJsConnection } from '@/dev/fakes/createSqlJsConnection';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { updateSettings } from '@/services/settings/settings';
import {
  createDatabaseWithDamagedTable,
  createNewerDatabase,
  createTruncatedDatabase,
} from '@/test/support/databaseFiles';
import { renderApp } from '@/test/support/renderApp';

const ORPHAN_KEY = 'results/orphan.jpg';

afterEach(() => jest.restoreAllMocks());

function addOrphan({ mediaStore }) {
  return mediaStore.put(ORPHAN_KEY, new Uint8Array(1));
}

function launchOnConnection(connection) {
  return renderApp({
    seed: addOrphan,
    overrides: { databaseFile: { open: () => connection, share: jest.fn() } },
  });
}

async function openFile(bytes) {
  return createSqlJsConnection(new (await initializeSqlJs()).Database(bytes));
}

// React logs each error that a boundary catches.
function silenceCaughtErrors() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
}

test('a launch removes pictures that have no result', async () => {
  const { storage } = await renderApp({ seed: addOrphan });

  await waitFor(() => expect(storage.mediaFiles.has(ORPHAN_KEY)).toBe(false));
});

describe.each([
  ['Your data file is damaged', createTruncatedDatabase],
  ['Update Fourmark', createNewerDatabase],
])('the screen "%s"', (title, createBytes) => {
  test('offers the database file', async () => {
    const { dependencies } = await launchOnConnection(await openFile(await createBytes()));
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Share the data file' }));

    expect(dependencies.databaseFile.share).toHaveBeenCalledTimes(1);
  });

  test('removes no picture, also after Retry', async () => {
    const { storage } = await launchOnConnection(await openFile(await createBytes()));

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Fourmark still cannot start')).toBeOnTheScreen();
    expect(storage.mediaFiles.has(ORPHAN_KEY)).toBe(true);
  });
});

test('a full disk at first launch says so, and Retry starts the app once there is space', async () => {
  const connection = await openFile();
  connection.execute('PRAGMA max_page_count = 5');
  await launchOnConnection(connection);
  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();

  connection.execute('PRAGMA max_page_count = 1000');
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('damage that a screen meets shows the recovery screen', async () => {
  silenceCaughtErrors();

  await launchOnConnection(await openFile(await createDatabaseWithDamagedTable('schools')));

  expect(await screen.findByText('Your data file is damaged')).toBeOnTheScreen();
});

test('damage that a background task meets shows the recovery screen', async () => {
  await launchOnConnection(await openFile(await createDatabaseWithDamagedTable('result_pictures')));

  expect(await screen.findByText('Your data file is damaged')).toBeOnTheScreen();
});

test("a render error shows the recovery screen in the teacher's language, and Retry returns to Home", async () => {
  silenceCaughtErrors();
  const { connection, database } = await createNodeStorage();
  updateSettings(database, { language: 'tr' });
  connection.execute('ALTER TABLE schools RENAME TO hidden_schools');
  await launchOnConnection(connection);
  expect(screen.getByText('Bir sorun oluştu')).toBeOnTheScreen();

  connection.execute('ALTER TABLE hidden_schools RENAME TO schools');
  await userEvent.press(screen.getByRole('button', { name: 'Yeniden dene' }));

  expect(await screen.findByRole('tab', { name: 'Ana sayfa' })).toBeOnTheScreen();
});
