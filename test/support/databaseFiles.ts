import { exportSqlJsDatabase } from '@/dev/fakes/createSqlJsConnection';
import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';

const PAGE_BYTE_COUNT = 4096;

async function createSampleStorage() {
  const storage = await createNodeStorage();
  addSampleResults(storage, loadSampleClass(storage).testId);
  return storage;
}

export async function createNewerDatabase() {
  const { sqlite } = await createSampleStorage();
  sqlite.exec('PRAGMA user_version = 999');
  return exportSqlJsDatabase(sqlite);
}

/** The file opens, and fails once a statement reads tableName. */
export async function createDatabaseWithDamagedTable(tableName) {
  const { database, sqlite } = await createSampleStorage();
  const pages = database.getAll('SELECT rootpage FROM sqlite_schema WHERE tbl_name = ? AND rootpage > 0', [
    tableName,
  ]);
  const bytes = exportSqlJsDatabase(sqlite);
  for (const { rootpage } of pages)
    bytes.fill(0xff, (rootpage - 1) * PAGE_BYTE_COUNT, rootpage * PAGE_BYTE_COUNT);
  return bytes;
}

export async function createTruncatedDatabase() {
  const { sqlite } = await createSampleStorage();
  return exportSqlJsDatabase(sqlite).slice(0, 5 * PAGE_BYTE_COUNT);
}
