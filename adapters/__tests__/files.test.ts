// Runs on the in-memory file system that expo-file-system ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { StorageFullError } from '@/services/database/errors';

import { createFileSharer } from '../files/createFileSharer';
import { documentMediaStore } from '../files/documentMediaStore';
import { filePicker } from '../files/filePicker';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3, 4]);

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

function mockWriteBytes(writeBytes) {
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close() {} });
}

function failWritesWith(message) {
  mockWriteBytes(() => {
    throw new Error(message);
  });
}

function setFreeByteCount(byteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

describe('documentMediaStore', () => {
  test('get returns what the last put stored', async () => {
    await documentMediaStore.put('results/a.jpg', BYTES);
    await documentMediaStore.put('results/a.jpg', BYTES.subarray(1, 3));

    expect([...(await documentMediaStore.get('results/a.jpg'))]).toEqual([2, 3]);
  });

  test('an absent key gives null, and can be removed', async () => {
    await documentMediaStore.remove('results/absent.jpg');

    expect(await documentMediaStore.get('results/absent.jpg')).toBeNull();
  });

  test('listKeys is empty before the first put', async () => {
    expect(await documentMediaStore.listKeys('results/')).toEqual([]);
  });

  test('listKeys returns the keys with the prefix, and no file that is not a key', async () => {
    await documentMediaStore.put('results/a.jpg', BYTES);
    await documentMediaStore.put('forms/b.pdf', BYTES);
    new File(Paths.document, 'media/results/.DS_Store').create();

    expect(await documentMediaStore.listKeys('results/')).toEqual(['results/a.jpg']);
  });

  test.each([
    ['Android', "Unable to write to a file handle: 'No space left on device'"],
    ['iOS', 'Error Domain=NSCocoaErrorDomain Code=640 "Dosya kaydedilemedi."'],
  ])('put rejects with StorageFullError for the message of %s', async (_platform, message) => {
    failWritesWith(message);

    await expect(documentMediaStore.put('results/a.jpg', BYTES)).rejects.toThrow(StorageFullError);
  });

  test('put rejects with StorageFullError for any failure while little space is free', async () => {
    failWritesWith('The file does not exist');
    setFreeByteCount(1000);

    await expect(documentMediaStore.put('results/a.jpg', BYTES)).rejects.toThrow(StorageFullError);
  });

  test('a write that comes out short leaves no file', async () => {
    mockWriteBytes(() => {});

    await expect(documentMediaStore.put('results/a.jpg', BYTES)).rejects.toThrow(StorageFullError);

    expect([Paths.cache.list(), Paths.document.list()]).toEqual([[], []]);
  });

  test('a failed move leaves no temporary file', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('permission denied'));

    await expect(documentMediaStore.put('results/a.jpg', BYTES)).rejects.toThrow('permission denied');

    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('fileSharer', () => {
  const file = {
    fileName: 'Işıl 9-Ç #1.zip',
    mimeType: 'application/zip',
    writeContent: (append) => [BYTES, new Uint8Array(), BYTES.subarray(3)].forEach(append),
  };

  test('a name with spaces and Turkish letters becomes a percent-encoded file URI', async () => {
    await createFileSharer().shareFile(file);

    expect(shareAsync).toHaveBeenCalledWith(
      `${Paths.cache.uri}shared-files/I%C5%9F%C4%B1l%209-%C3%87%20%231.zip`,
      {
        mimeType: 'application/zip',
      },
    );
  });

  test('the file holds every chunk, and outlives the share sheet', async () => {
    await createFileSharer().shareFile(file);

    expect([...(await new File(shareAsync.mock.calls[0][0]).bytes())]).toEqual([1, 2, 3, 4, 4]);
  });

  test('the next launch removes the shared file', async () => {
    await createFileSharer().shareFile(file);

    createFileSharer();

    expect(Paths.cache.list()).toEqual([]);
  });

  test("writeContent's own error is kept while little space is free, and leaves no file", async () => {
    setFreeByteCount(1000);
    const writeContent = () => Promise.reject(new Error('cancelled'));

    await expect(createFileSharer().shareFile({ ...file, writeContent })).rejects.toThrow('cancelled');

    expect(new Directory(Paths.cache, 'shared-files').list()).toEqual([]);
  });
});

describe('filePicker', () => {
  function pickCopy() {
    const copy = new File(Paths.cache, 'copy.zip');
    copy.write(BYTES);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'Yedeğim 2.zip', uri: copy.uri }],
    });
    return filePicker.pickFile();
  }

  test('a cancelled picker gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });

  test('a copy that does not fit rejects with StorageFullError', async () => {
    getDocumentAsync.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));

    await expect(filePicker.pickFile()).rejects.toThrow(StorageFullError);
  });

  test('byteCount comes from the copy, since a provider may report no size', async () => {
    expect(await pickCopy()).toMatchObject({ name: 'Yedeğim 2.zip', byteCount: 4 });
  });

  test.each([
    [1, 2, [2, 3]],
    [3, 10, [4]],
    [9, 1, []],
  ])('readBytes(%d, %d) gives %j', async (offset, byteCount, expectedBytes) => {
    const pickedFile = await pickCopy();

    expect([...(await pickedFile.readBytes(offset, byteCount))]).toEqual(expectedBytes);
  });

  test('release deletes the copy, and may be called twice', async () => {
    const pickedFile = await pickCopy();

    pickedFile.release();
    pickedFile.release();

    expect(Paths.cache.list()).toEqual([]);
  });
});
