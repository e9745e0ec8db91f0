import { collectContent } from '@/dev/fakes/collectContent';
import { getTranslator } from '@/locales';

import { createRosterTemplate } from '../rosterTemplate';
import { listRows } from './rosterFiles';

test.each([
  ['en', ['10234|Ada Example|9-A', '10235|Işıl Example|9-B']],
  ['tr', ['10234|Ada Örnek|9-A', '10235|Işıl Örnek|9-B']],
])('the %s template imports as it is', async (language, expectedRows) => {
  const bytes = await collectContent(createRosterTemplate(getTranslator(language)));

  expect(listRows(bytes)).toEqual(expectedRows);
});

test('the template starts with a UTF-8 byte order mark', async () => {
  const bytes = await collectContent(createRosterTemplate(getTranslator('tr')));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
