import { SAMPLE_KEY } from '@/dev/sample/sampleData';
import { createResultFixture, GROUP_B_KEY, TWO_GROUPS } from '@/test/support/createResultFixture';

import { listReviewItems } from '../reviewQueue';

let fixture;
beforeEach(async () => {
  fixture = await createResultFixture();
  fixture.changeTest(TWO_GROUPS);
});

const listItems = () => listReviewItems(fixture.database, fixture.testId);

test('a clear sheet has no item', () => {
  fixture.scan();

  expect(listItems()).toEqual([]);
});

test('a sheet lists its student, its group and then its questions', () => {
  fixture.scan({ studentNumber: '?????', group: '-', uncertainQuestions: [3, 7] });

  expect(listItems()).toMatchObject([
    { kind: 'student' },
    { kind: 'group' },
    { kind: 'question', questionNumber: 3 },
    { kind: 'question', questionNumber: 7 },
  ]);
});

test('an uncertain question after usedQuestionCount has no item', () => {
  fixture.changeTest({ usedQuestionCount: 17 });
  fixture.scan({ uncertainQuestions: [17, 18] });

  expect(listItems()).toMatchObject([{ questionNumber: 17 }]);
});

test('a sheet that scores far higher under another key has a group item', () => {
  const resultId = fixture.scan({ answers: GROUP_B_KEY });

  expect(listItems()).toMatchObject([{ kind: 'group', resultId }]);
});

test('a disputed result has one item, whatever its flags', () => {
  const resultId = fixture.scan({ uncertainQuestions: [1, 2] });
  fixture.scan({ answers: SAMPLE_KEY });

  expect(listItems()).toMatchObject([{ kind: 'dispute', resultId }]);
});
