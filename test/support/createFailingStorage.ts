import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { openDatabase } from '@/services/database/openDatabase';

/**
 * Opens a copy of source whose statement number failingIndex fails as on a full disk. Every statement counts: reads,
 * BEGIN and COMMIT too.
 */
export async function createFailingStorage(source, failingIndex = Infinity) {
  const storage = await createNodeStorage(source.databaseBytes.slice());
  source.mediaFiles.forEach((bytes, key) => storage.mediaFiles.set(key, bytes));
  let statementCount = -Infinity;
  let idCount = 0;

  function countStatement(operation) {
    return (...operationArguments) => {
      if (statementCount++ === failingIndex) throw new Error('database or disk is full');
      return operation(...operationArguments);
    };
  }

  const { execute, run, getAll } = storage.connection;
  const database = openDatabase({
    execute: countStatement(execute),
    run: countStatement(run),
    getAll: countStatement(getAll),
  });
  statementCount = 0;

  return {
    /** Reads the same data without faults. */
    observer: storage,
    context: {
      database,
      mediaStore: storage.mediaStore,
      // The same ids and times in every run make the outcomes comparable.
      createId: () => `id-${idCount++}`,
      clock: { now: () => 1_800_000_000_000 },
    },
    getStatementCount: () => statementCount,
  };
}
