import initializeSqlJs from 'sql.js';

import { createSqlJsConnection } from '@/dev/fakes/createSqlJsConnection';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { createSchool, listSchools } from '@/services/roster/schools';
import {
  createDatabaseWithDamagedTable,
  createNewerDatabase,
  createTruncatedDatabase,
} from '@/test/support/databaseFiles';

import { DamagedDatabaseError, NewerDatabaseError, StorageFullError } from '../errors';
import { migrateDatabase } from '../migrateDatabase';
import { openDatabase } from '../openDatabase';

const PARENT_AND_CHILD = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;

async function openFile(bytes) {
  const sqlite = new (await initializeSqlJs()).Database(bytes?.slice());
  return { sqlite, connection: createSqlJsConnection(sqlite) };
}

describe.each([
  ['a newer database', createNewerDatabase, NewerDatabaseError],
  ['a truncated database', createTruncatedDatabase, DamagedDatabaseError],
  ['a file that is no database', () => new Uint8Array(8192).fill(7), DamagedDatabaseError],
])('%s', (_title, createBytes, expectedError) => {
  test(`is refused with ${expectedError.name} before any write`, async () => {
    const { connection } = await openFile(await createBytes());
    const write = jest.fn();

    expect(() => openDatabase({ ...connection, execute: write, run: write })).toThrow(expectedError);

    expect(write).not.toHaveBeenCalled();
  });
});

test('a query that meets damage throws DamagedDatabaseError and calls onDamage', async () => {
  const { connection } = await openFile(await createDatabaseWithDamagedTable('schools'));
  const onDamage = jest.fn();
  const database = openDatabase(connection, onDamage);

  expect(() => listSchools(database)).toThrow(DamagedDatabaseError);
  expect(onDamage).toHaveBeenCalledTimes(1);
});

test('a first launch on a full disk throws StorageFullError, and succeeds once there is space', async () => {
  const { connection } = await openFile();
  connection.execute('PRAGMA max_page_count = 5');
  expect(() => openDatabase(connection)).toThrow(StorageFullError);

  connection.execute('PRAGMA max_page_count = 1000');

  expect(listSchools(openDatabase(connection))).toEqual([]);
});

test.each([
  ['fails', 'DELETE FROM children; SELECT * FROM absent_table'],
  ['breaks a foreign key', 'DELETE FROM parents'],
])('a migration that %s rolls back with the migrations before it', async (_title, migration) => {
  const { sqlite, connection } = await openFile();
  migrateDatabase(connection, [PARENT_AND_CHILD]);
  const expectedBytes = sqlite.export();

  expect(() =>
    migrateDatabase(connection, [PARENT_AND_CHILD, 'CREATE TABLE notes (text)', migration]),
  ).toThrow();

  expect(Buffer.compare(sqlite.export(), expectedBytes)).toBe(0);
});

test('a migration that rebuilds a table keeps its child rows', async () => {
  const { connection } = await openFile();
  migrateDatabase(connection, [PARENT_AND_CHILD]);
  const rebuild = `
    CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);
    INSERT INTO new_parents (id) SELECT id FROM parents;
    DROP TABLE parents;
    ALTER TABLE new_parents RENAME TO parents;`;

  migrateDatabase(connection, [PARENT_AND_CHILD, rebuild]);

  expect(connection.getAll('SELECT * FROM children', [])).toEqual([{ parent_id: 1 }]);
});

test('foreign keys are enforced on a database that needs no migration', async () => {
  const { sqlite } = await createNodeStorage();
  const { database } = await createNodeStorage(sqlite.export());

  expect(() => database.run("INSERT INTO classes VALUES ('1', 'absent', '9-B', 0)")).toThrow('FOREIGN KEY');
});

test('nested transactions notify subscribers once', async () => {
  const storage = await createNodeStorage();
  const listener = jest.fn();
  storage.database.subscribe(listener);

  storage.database.runTransaction(() => ['A', 'B'].forEach((name) => createSchool(storage, name)));

  expect(listener).toHaveBeenCalledTimes(1);
});
