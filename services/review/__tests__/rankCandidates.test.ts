import { createStudent } from '@/services/roster/students';
import { createResultFixture } from '@/test/support/createResultFixture';

import { rankCandidates } from '../rankCandidates';

let fixture;
beforeEach(async () => {
  fixture = await createResultFixture();
  for (const number of ['00047', '00470', '00852', '31694']) {
    createStudent(fixture.storage, { classId: fixture.classId, number, name: `Student ${number}` });
  }
});

const rank = (rawNumber) => rankCandidates(fixture.database, fixture.testId, rawNumber);

test.each([
  ['47???', '00047'],
  ['?47??', '00047'],
  ['???47', '00047'],
  ['470??', '00470'],
  ['85200', '00852'],
  ['31?94', '31694'],
  ['31794', '31694'],
  ['36194', '31694'],
  ['00258', '00852'],
])('rawNumber %s ranks %s first', (rawNumber, number) => {
  expect(rank(rawNumber)[0]).toMatchObject({ number, hasSimilarNumber: true });
});

test('an unscanned student ranks before a scanned one with a closer number', () => {
  fixture.scan({ studentNumber: '00047' });

  const numbers = rank('47???').map(({ number }) => number);

  expect([numbers[0], numbers.at(-1)]).toEqual(['00470', '00047']);
});

test.each(['?????', '00000', ''])('rawNumber "%s" is similar to no number', (rawNumber) => {
  expect(rank(rawNumber).filter(({ hasSimilarNumber }) => hasSimilarNumber)).toEqual([]);
});

test('a student who joined the class after the first result is a candidate', () => {
  fixture.scan();
  createStudent(fixture.storage, { classId: fixture.classId, number: '07777', name: 'Late Student' });

  expect(rank('07777')[0].name).toBe('Late Student');
});
