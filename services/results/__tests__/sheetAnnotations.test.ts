import { getTemplate } from '@/services/forms/templates';
import { getTest } from '@/services/tests/getTest';
import { createResultFixture } from '@/test/support/createResultFixture';

import { listSheetAnnotations } from '../sheetAnnotations';

const { questionRows, studentNumberColumns } = getTemplate('q20-o5');

async function annotateReading(overrides) {
  const fixture = await createResultFixture();
  const result = fixture.getResult(fixture.scan(overrides));
  return listSheetAnnotations(getTest(fixture.database, fixture.testId), result);
}

test('a wrong answer is annotated with the expected option', async () => {
  expect(await annotateReading({})).toEqual(
    expect.arrayContaining([
      { ...questionRows[12][0], kind: 'wrong' },
      { ...questionRows[12][1], kind: 'expected' },
    ]),
  );
});

test('only the readable digits are annotated on a sheet without a group or answers', async () => {
  expect(await annotateReading({ studentNumber: '4????', group: '?', answers: '-'.repeat(20) })).toEqual([
    { ...studentNumberColumns[0][4], kind: 'read' },
  ]);
});
