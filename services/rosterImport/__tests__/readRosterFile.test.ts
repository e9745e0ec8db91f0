import { MAX_ROSTER_BYTES } from '../limits';
import { readRosterFile } from '../readRosterFile';

const OPTIONS = { requiresClassColumn: true };

function createPickedFile(overrides = {}) {
  const bytes = new TextEncoder().encode('number,name,class\n00123,Ada Kurgu,9-B');
  return {
    name: 'list.csv',
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    release: jest.fn(),
    ...overrides,
  };
}

test('parses the file', async () => {
  const { roster } = await readRosterFile(createPickedFile(), OPTIONS);

  expect(roster.rows).toMatchObject([{ number: '00123', name: 'Ada Kurgu', className: '9-B' }]);
});

test('refuses a file above MAX_ROSTER_BYTES without reading it', async () => {
  const file = createPickedFile({ byteCount: MAX_ROSTER_BYTES + 1 });

  const { fileError } = await readRosterFile(file, OPTIONS);

  expect(fileError.code).toBe('file_too_large');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('returns unreadable_file when readBytes rejects', async () => {
  const file = createPickedFile({ readBytes: () => Promise.reject(new Error('EIO')) });

  expect(await readRosterFile(file, OPTIONS)).toEqual({ fileError: { code: 'unreadable_file' } });
});

test.each([37, MAX_ROSTER_BYTES + 1])('releases a file of %d bytes', async (byteCount) => {
  const file = createPickedFile({ byteCount });

  await readRosterFile(file, OPTIONS);

  expect(file.release).toHaveBeenCalledTimes(1);
});
