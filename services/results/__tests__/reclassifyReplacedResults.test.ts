import { SAMPLE_KEY } from '@/dev/sample/sampleData';
import { createResultFixture, GROUP_B_KEY, TWO_GROUPS } from '@/test/support/createResultFixture';

import { listResultPictures } from '../resultPictures';

let fixture;
beforeEach(async () => {
  fixture = await createResultFixture();
});

// SAMPLE_READING and SAMPLE_KEY have the same first 12 answers.
test('raising usedQuestionCount disputes a replaced result that differs in the added rows', () => {
  fixture.changeTest({ usedQuestionCount: 12 });
  const resultIds = [fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

  fixture.changeTest({ usedQuestionCount: 20 });

  expect(fixture.getStatuses(...resultIds)).toEqual(['disputed', 'active']);
});

test('adding the marked group of a replaced result disputes it', () => {
  const resultIds = [fixture.scan({ group: 'B' }), fixture.scan({ group: '?' })];

  fixture.changeTest(TWO_GROUPS);

  expect(fixture.getStatuses(...resultIds)).toEqual(['disputed', 'active']);
});

test('lowering usedQuestionCount ends a dispute over the removed rows', () => {
  const resultIds = [fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

  fixture.changeTest({ usedQuestionCount: 12 });

  expect(fixture.getStatuses(...resultIds)).toEqual(['superseded', 'active']);
});

test('ending a dispute discards its identity picture', async () => {
  fixture.scan();
  const resultId = fixture.scan({ answers: SAMPLE_KEY });
  await fixture.addPicture(resultId, 'identity');

  fixture.changeTest({ usedQuestionCount: 12 });

  expect(listResultPictures(fixture.database, resultId)).toEqual([]);
});

test('changing a key keeps every status', () => {
  const resultIds = [fixture.scan(), fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

  fixture.changeTest({ keys: { A: [...GROUP_B_KEY] } });

  expect(fixture.getStatuses(...resultIds)).toEqual(['superseded', 'disputed', 'active']);
});
