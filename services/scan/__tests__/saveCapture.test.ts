import { SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { loadNodeSkia } from '@/scripts/support/loadNodeSkia';
import { StorageFullError } from '@/services/database/errors';
import { listResultPictures } from '@/services/results/resultPictures';
import { undoResult } from '@/services/results/undoResult';
import { createLockFrames, createSheetFrame } from '@/test/support/scriptedFrames';

import { saveCapture, storeReviewPictures } from '../saveCapture';
import { setUpSession } from './setUpSession';

let skia;

beforeAll(async () => {
  skia = await loadNodeSkia();
});

function createCapture(changes = {}) {
  const frame = createSheetFrame({ ...SAMPLE_READING, ...changes });
  return { ...frame.outcome, frame };
}

async function setUpSupporter() {
  const fixture = await setUpSession({ skia });
  fixture.database.run("INSERT INTO owned_products (id) VALUES ('donation')");
  return fixture;
}

async function saveWithPictures({ context, database, sampleTest }, changes) {
  const capture = createCapture(changes);
  const result = await saveCapture(context, sampleTest.id, capture);
  await storeReviewPictures(context, sampleTest, result, capture);
  return listResultPictures(database, result.id);
}

function rejectPuts({ mediaStore }) {
  jest.spyOn(mediaStore, 'put').mockRejectedValue(new StorageFullError('mediaStore is full'));
}

describe("a supporter's sheet image", () => {
  test('is stored as a JPEG with the result', async () => {
    const fixture = await setUpSupporter();

    const pictures = await saveWithPictures(fixture, {});

    expect(pictures).toMatchObject([{ kind: 'sheet' }]);
    expect([...fixture.mediaFiles.get(pictures[0].key).subarray(0, 2)]).toEqual([0xff, 0xd8]);
  });

  test('that does not fit leaves the result unsaved', async () => {
    const fixture = await setUpSupporter();
    rejectPuts(fixture);

    const { pending } = await fixture.play(createLockFrames(SAMPLE_READING));

    expect(pending.stage).toBe('storageFull');
    expect(fixture.listResults()).toEqual([]);
  });

  test('is removed when the transaction fails', async () => {
    const { context, mediaFiles } = await setUpSupporter();

    await expect(saveCapture(context, 'deleted-test', createCapture())).rejects.toThrow('deleted-test');

    expect(mediaFiles.size).toBe(0);
  });
});

describe('review pictures', () => {
  test.each([
    ['a clean sheet', {}, []],
    ['an unknown student', { studentNumber: '0012?' }, [{ kind: 'identity' }]],
    ['uncertain questions', { uncertainQuestions: [3, 7] }, [{ questionNumber: 3 }, { questionNumber: 7 }]],
  ])('are as expected for %s', async (_description, changes, expectedPictures) => {
    expect(await saveWithPictures(await setUpSession({ skia }), changes)).toMatchObject(expectedPictures);
  });

  test('show the identity of a sheet that disputes an earlier result', async () => {
    const fixture = await setUpSession({ skia });
    await saveWithPictures(fixture, {});

    expect(await saveWithPictures(fixture, { answers: SAMPLE_KEY })).toMatchObject([{ kind: 'identity' }]);
  });

  test('that do not fit leave the result saved', async () => {
    const fixture = await setUpSession({ skia });
    rejectPuts(fixture);
    const frames = createLockFrames({ ...SAMPLE_READING, uncertainQuestions: [7] });

    const { pending } = await fixture.play([...frames, ...frames]);

    expect(fixture.mediaStore.put).toHaveBeenCalled();
    expect(pending).toBeNull();
    expect(fixture.listResults()).toHaveLength(1);
  });

  test('leave no file when the result was undone meanwhile', async () => {
    const { context, database, sampleTest, mediaFiles } = await setUpSession({ skia });
    const capture = createCapture({ uncertainQuestions: [7] });
    const result = await saveCapture(context, sampleTest.id, capture);
    undoResult(database, result.id);

    await expect(storeReviewPictures(context, sampleTest, result, capture)).rejects.toThrow('FOREIGN KEY');

    expect(mediaFiles.size).toBe(0);
  });
});
