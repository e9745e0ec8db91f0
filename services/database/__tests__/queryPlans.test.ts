import { createSchoolHistory } from '@/scripts/benchmark/suites/scale/createSchoolHistory';
import { createReadCases } from '@/scripts/benchmark/suites/scale/readCases';
import { createWriteCases } from '@/scripts/benchmark/suites/scale/writeCases';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';

import { openDatabase } from '../openDatabase';

const LARGE_TABLE_SCAN = /^SCAN (results|stored_participants|result_pictures)\b/;

/** results_to_review holds only the results that await review, and `LIMIT 1` without a condition reads one row. */
function readsWholeTable(sql, planStep) {
  return (
    LARGE_TABLE_SCAN.test(planStep) &&
    !planStep.includes('results_to_review') &&
    !/FROM \w+ LIMIT 1$/.test(sql)
  );
}

test('no statement behind the main screens or a saved scan reads a whole table that grows with results', async () => {
  const storage = await createNodeStorage();
  const history = createSchoolHistory(storage, 1);
  const connection = {
    ...storage.connection,
    run: jest.fn(storage.connection.run),
    getAll: jest.fn(storage.connection.getAll),
  };
  const database = openDatabase(connection);
  const limitedReads = createReadCases(database, history).filter(({ limit }) => limit);
  const limitedWrites = createWriteCases(storage, history).filter(({ limit }) => limit);

  limitedReads.forEach(({ run }) => run());
  limitedWrites.forEach(({ write }) => write({ ...storage, database }));

  const wholeTableReads = [...connection.getAll.mock.calls, ...connection.run.mock.calls].filter(
    ([sql, parameters]) =>
      storage.database
        .getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters)
        .some(({ detail }) => readsWholeTable(sql, detail)),
  );
  expect(connection.run).toHaveBeenCalled();
  expect(wholeTableReads).toEqual([]);
});
