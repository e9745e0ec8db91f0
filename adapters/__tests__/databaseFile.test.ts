import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseSync } from 'expo-sqlite';

import { classifyFailure } from '@/services/database/classifyFailure';
import { openDatabase } from '@/services/database/openDatabase';

import { databaseFile } from '../databaseFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/var/Application Data/SQLite',
  openDatabaseSync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

function getLaunchFailure() {
  try {
    openDatabase(databaseFile.open());
  } catch (error) {
    return classifyFailure(error);
  }
}

test.each([
  ['Error code 13: database or disk is full', 1e9, 'storageFull'],
  ['Error code 10: disk I/O error', 1000, 'storageFull'],
  ['Error code 14: unable to open database file', 1000, 'storageFull'],
  ['Error code 10: disk I/O error', 1e9, 'unexpected'],
  ['Error code 11: database disk image is malformed', 1000, 'damaged'],
  ['Error code 26: file is not a database', 1e9, 'damaged'],
])('"%s" with %d free bytes is %s', (message, freeByteCount, expectedKind) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeByteCount);
  openDatabaseSync.mockReturnValue({
    getAllSync() {
      throw new Error(
        `Call to function 'NativeDatabase.prepareSync' has been rejected.\n→ Caused by: ${message}`,
      );
    },
  });

  expect(getLaunchFailure()).toBe(expectedKind);
});

test('a file that cannot be created on a full disk is storageFull', () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  openDatabaseSync.mockImplementation(() => {
    throw new Error('Could not open database');
  });

  expect(getLaunchFailure()).toBe('storageFull');
});

test('parameters reach the driver as one array', () => {
  const runSync = jest.fn();
  openDatabaseSync.mockReturnValue({ runSync });

  databaseFile.open().run('SELECT ?, ?', ['a', null]);

  expect(runSync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
});

test('share offers the database as a file URI', async () => {
  await databaseFile.share();

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///var/Application%20Data/SQLite/fourmark.db',
    expect.anything(),
  );
});
