import { SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createResultFixture } from '@/test/support/createResultFixture';

import { findRescanCandidate } from '../findRescanCandidate';

let fixture;
beforeEach(async () => {
  fixture = await createResultFixture();
});

function findCandidate(rawNumber) {
  fixture.scan({ studentNumber: rawNumber });
  return findRescanCandidate(fixture.database, fixture.testId, rawNumber, SAMPLE_READING.answers);
}

test('returns the student whose result has the same answers', () => {
  fixture.scan({ studentNumber: '00130' });

  expect(findCandidate('?????')).toMatchObject({ number: '00130' });
});

test('returns the closest number among results with the same answers', () => {
  fixture.scan({ studentNumber: '00123' });
  fixture.scan({ studentNumber: '00130' });

  expect(findCandidate('0013?')).toMatchObject({ number: '00130' });
});

test('returns null when the results of all students differ', () => {
  fixture.scan({ answers: SAMPLE_KEY });

  expect(findCandidate('0012?')).toBeNull();
});
