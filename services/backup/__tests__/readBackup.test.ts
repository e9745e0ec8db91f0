import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { createPickedFile } from '@/scripts/support/createPickedFile';
import { getActiveResult } from '@/services/results/resultQueries';
import { getSettings } from '@/services/settings/settings';
import { listParticipants } from '@/services/tests/participants';
import {
  createBackupBytes,
  dumpSchoolData,
  editBackup,
  restoreBytes,
  seedSchoolData,
} from '@/test/support/backups';

import { BackupError } from '../errors';
import { readBackup } from '../readBackup';
import { getColumnNames } from '../tables';

let source;
let ids;
let backupBytes;

beforeAll(async () => {
  source = await createNodeStorage();
  ids = await seedSchoolData(source);
  backupBytes = await createBackupBytes(source);
});

async function getRefusalReason(bytes) {
  const outcome = await readBackup(createPickedFile(bytes)).catch((error) => error);
  if (outcome instanceof BackupError) return outcome.reason;
  if (outcome instanceof Error) throw outcome;
  return null;
}

function setValue(tableName, columnName, value, rowIndex = 0) {
  return ({ tables }) => {
    tables[tableName][rowIndex][getColumnNames(tableName).indexOf(columnName)] = value;
  };
}

async function restoreEdited(edit) {
  const target = await createNodeStorage();
  await restoreBytes(target, editBackup(backupBytes, edit));
  return target;
}

test.each([
  ['an empty file', new Uint8Array()],
  ['a text file', strToU8('number;name;class\n'.repeat(20))],
  ['another zip file', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
])('%s is foreign', async (_title, bytes) => {
  expect(await getRefusalReason(bytes)).toBe('foreign');
});

test.each([60, 3000, -200, -1])('a backup cut at byte %d is truncated', async (end) => {
  expect(await getRefusalReason(backupBytes.slice(0, end))).toBe('truncated');
});

test('a later version is newer, whatever else its manifest holds', async () => {
  const bytes = zipSync({ 'fourmark-backup.json': strToU8('{"version":2}') });

  expect(await getRefusalReason(bytes)).toBe('newer');
});

test('a file over 4 GB is refused without a read', async () => {
  const file = { byteCount: 4_000_000_001, readBytes: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({ reason: 'oversized' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a changed byte in a picture is damage', async () => {
  const bytes = backupBytes.slice();
  bytes[Buffer.from(bytes).indexOf([...source.mediaFiles.values()][1]) + 9] ^= 1;

  expect(await getRefusalReason(bytes)).toBe('damaged');
});

test('a changed byte anywhere is either refused or without effect', async () => {
  const target = await createNodeStorage();
  const offset = fc.oneof(
    fc.nat(backupBytes.length - 1),
    fc.nat(1000).map((distance) => backupBytes.length - 1 - distance),
  );
  const property = fc.asyncProperty(offset, fc.integer({ min: 1, max: 255 }), async (byteIndex, mask) => {
    const bytes = backupBytes.slice();
    bytes[byteIndex] ^= mask;
    if (await getRefusalReason(bytes)) return;

    await restoreBytes(target, bytes);

    expect(dumpSchoolData(target)).toEqual(dumpSchoolData(source));
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
});

test.each([
  ['schools', 'name', ''],
  ['schools', 'created_at', 1e20],
  ['classes', 'school_id', 'absent-id'],
  ['students', 'number', '00124'],
  ['students', 'number', 123],
  ['students', 'name', 'x'.repeat(81)],
  ['tests', 'date', '2027-02-30'],
  ['tests', 'question_count', 30],
  ['tests', 'option_count', 4],
  ['tests', 'used_question_count', 0],
  ['tests', 'point_per_question', -1],
  ['tests', 'penalty_rule', 'half'],
  ['tests', 'state', 'draft'],
  ['answer_keys', 'answers', '{'],
  ['answer_keys', 'answers', '["A"]'],
  ['answer_keys', 'answers', JSON.stringify(Array(20).fill(''))],
  ['answer_keys', 'answers', JSON.stringify(Array(20).fill('a'))],
  ['answer_keys', 'answers', JSON.stringify(Array(20).fill(null))],
  ['results', 'answers', 'ABC'],
  ['results', 'answers', 'F'.repeat(20)],
  ['results', 'group_letter', 'B'],
  ['results', 'status', 'active'],
  ['results', 'student_id', 'absent-id'],
  ['results', 'uncertain_questions', '[21]'],
  ['results', 'uncertain_questions', '[2,2]'],
  ['results', 'uncertain_questions', 'null'],
  ['result_pictures', 'key', 'results/absent.jpg'],
])('%s.%s set to %j is damage', async (tableName, columnName, value) => {
  expect(await getRefusalReason(editBackup(backupBytes, setValue(tableName, columnName, value)))).toBe(
    'damaged',
  );
});

test.each([
  ['a removed row', ({ tables }) => tables.result_pictures.pop()],
  ['a removed table entry', ({ entries }) => delete entries['tables/test_classes/00001.json']],
  ['a row with an extra value', ({ tables }) => tables.schools[0].push(1)],
  ['a student without an active result', setValue('results', 'status', 'superseded', 1)],
  ['an unknown language', ({ manifest }) => (manifest.settings.language = 'xx')],
])('%s is damage', async (_title, edit) => {
  expect(await getRefusalReason(editBackup(backupBytes, edit))).toBe('damaged');
});

test('a backup that was zipped again with deflate is restored', async () => {
  expect(dumpSchoolData(await restoreEdited(() => {}))).toEqual(dumpSchoolData(source));
});

test('a grade follows the marks in the file', async () => {
  const target = await restoreEdited(setValue('results', 'answers', '-'.repeat(20), 1));

  expect(getActiveResult(target.database, ids.testId, ids.studentIds[1]).score).toMatchObject({
    blankCount: 20,
    scoreHundredths: 0,
  });
});

test('a student with a result is a participant even when the file does not list one', async () => {
  const target = await restoreEdited(({ tables, manifest }) => {
    manifest.rowCounts.stored_participants = tables.stored_participants.length = 0;
  });

  expect(listParticipants(target.database, ids.testId)).toHaveLength(22);
});

test('a setting that the format does not name is dropped', async () => {
  const target = await restoreEdited(({ manifest }) => (manifest.settings.supporter = true));

  expect(getSettings(target.database)).not.toHaveProperty('supporter');
});

test('the name of an entry is never used as a MediaStore key', async () => {
  const target = await restoreEdited(({ entries, tables }) => {
    entries['../SQLite/fourmark.db'] = entries[tables.result_pictures[0][0]];
    tables.result_pictures[0][0] = '../SQLite/fourmark.db';
  });

  expect([...target.mediaFiles.keys()]).toEqual(
    Array(2).fill(expect.stringMatching(/^results\/[\w-]{36}\.jpg$/)),
  );
});
