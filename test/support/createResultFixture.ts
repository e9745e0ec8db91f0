import { loadSampleClass, SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { editResult } from '@/services/results/editResult';
import { createPictureKey, recordPicture } from '@/services/results/resultPictures';
import { getResult } from '@/services/results/resultQueries';
import { saveReading } from '@/services/results/saveReading';
import { getTest } from '@/services/tests/getTest';
import { updateTest } from '@/services/tests/saveTest';

/** Shares no entry with SAMPLE_KEY. */
export const GROUP_B_KEY = 'CEBDACBEDABDCAEEBCDA';
export const TWO_GROUPS = { groups: ['A', 'B'], keys: { A: [...SAMPLE_KEY], B: [...GROUP_B_KEY] } };

/** The sample class and test on real SQLite. scan() saves SAMPLE_READING with overrides, and returns the result's id. */
export async function createResultFixture() {
  const storage = await createNodeStorage();
  const { database } = storage;
  const ids = loadSampleClass(storage);
  return {
    ...ids,
    storage,
    database,
    scan: (overrides = {}) => saveReading(storage, ids.testId, { ...SAMPLE_READING, ...overrides }).id,
    edit: (resultId, edit) => editResult(database, { resultId, ...edit }),
    getResult: (resultId) => getResult(database, resultId),
    getStatuses: (...resultIds) => resultIds.map((resultId) => getResult(database, resultId)?.status),
    changeTest: (changes) =>
      updateTest(storage, ids.testId, { ...getTest(database, ids.testId), ...changes }),
    async addPicture(resultId, kind, questionNumber = null) {
      const key = createPictureKey(storage.createId);
      await storage.mediaStore.put(key, Uint8Array.of(1, 2, 3));
      recordPicture(database, { key, resultId, kind, questionNumber });
    },
  };
}
