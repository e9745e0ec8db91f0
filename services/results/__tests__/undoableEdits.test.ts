import { SAMPLE_KEY } from '@/dev/sample/sampleData';
import { StorageFullError } from '@/services/database/errors';
import { removeDiscardedPictures } from '@/services/media/removeDiscardedPictures';
import { listParticipants } from '@/services/tests/participants';
import { createResultFixture } from '@/test/support/createResultFixture';

import { listResultPictures } from '../resultPictures';
import { applyUndoableEdit, undoEdit } from '../undoableEdits';

let fixture;
beforeEach(async () => {
  fixture = await createResultFixture();
});

async function confirmQuestionWithPicture() {
  const resultId = fixture.scan({ uncertainQuestions: [1] });
  await fixture.addPicture(resultId, 'question', 1);
  const record = await applyUndoableEdit(fixture.storage, {
    kind: 'answer',
    resultId,
    questionNumber: 1,
    answer: 'A',
  });
  await removeDiscardedPictures(fixture.storage);
  return { resultId, record };
}

test('undoEdit stores the picture that the edit discarded', async () => {
  const { resultId, record } = await confirmQuestionWithPicture();

  await undoEdit(fixture.storage, record);

  const [{ key }] = listResultPictures(fixture.database, resultId);
  expect([...fixture.storage.mediaFiles]).toEqual([[key, Uint8Array.of(1, 2, 3)]]);
});

test('undoEdit restores the result when its picture cannot be stored', async () => {
  const { resultId, record } = await confirmQuestionWithPicture();
  fixture.storage.mediaStore.put = () => Promise.reject(new StorageFullError());

  await undoEdit(fixture.storage, record);

  expect(fixture.getResult(resultId)).toMatchObject({ uncertainQuestions: [1], isEdited: false });
});

test('undoEdit restores the participants after the only result was deleted', async () => {
  const record = await applyUndoableEdit(fixture.storage, { kind: 'delete', resultId: fixture.scan() });

  await undoEdit(fixture.storage, record);

  expect(listParticipants(fixture.database, fixture.testId)).toHaveLength(fixture.studentIds.length);
});

test('undoEdit refuses after the student was scanned again', async () => {
  const deletedId = fixture.scan();
  const record = await applyUndoableEdit(fixture.storage, { kind: 'delete', resultId: deletedId });
  const rescanId = fixture.scan({ answers: SAMPLE_KEY });

  expect(await undoEdit(fixture.storage, record)).toBe(false);
  expect(fixture.getStatuses(deletedId, rescanId)).toEqual([undefined, 'active']);
});
