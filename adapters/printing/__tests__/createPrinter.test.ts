import { printAsync } from 'expo-print';

import { writeFile } from '@/adapters/files/writeFile';
import { StorageFullError } from '@/services/database/errors';

import { createPrinter } from '../createPrinter';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('@/adapters/files/writeFile', () => ({
  writeFile: jest.fn(async (file, writeContent) => writeContent((chunk) => mockFiles.set(file.uri, chunk))),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(() => ({
    exists: mockFiles.size > 0,
    delete: () => mockFiles.clear(),
  })),
  File: jest.fn((...segments) => ({ uri: segments.join('/') })),
}));

const BYTES = Uint8Array.of(1, 2, 3);
const printer = createPrinter();

function rejectPrintWith(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  mockFiles.clear();
  printAsync.mockReset();
});

test('calls printAsync with the URI of a file that holds the bytes', async () => {
  let printedBytes;
  printAsync.mockImplementation(async ({ uri }) => (printedBytes = mockFiles.get(uri)));
  await printer.printPdf(BYTES, 'form.pdf');
  expect(printedBytes).toEqual(BYTES);
});

test('keeps only the latest job’s file', async () => {
  await printer.printPdf(BYTES, 'first.pdf');
  await printer.printPdf(BYTES, 'second.pdf');
  expect([...mockFiles.keys()]).toEqual(['file:///cache/print-job/second.pdf']);
});

test('removes the last job’s file at the next launch', async () => {
  await printer.printPdf(BYTES, 'named-sheets.pdf');
  createPrinter();
  expect([...mockFiles.keys()]).toEqual([]);
});

test('resolves when the user cancels', async () => {
  rejectPrintWith('ERR_PRINT_INCOMPLETE');
  await expect(printer.printPdf(BYTES, 'form.pdf')).resolves.toBeUndefined();
});

test('rejects when the job fails', async () => {
  rejectPrintWith('ERR_PRINTING_JOB_FAILED');
  await expect(printer.printPdf(BYTES, 'form.pdf')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('opens no dialog when the file cannot be written', async () => {
  writeFile.mockRejectedValueOnce(new StorageFullError());
  await expect(printer.printPdf(BYTES, 'form.pdf')).rejects.toThrow(StorageFullError);
  expect(printAsync).not.toHaveBeenCalled();
});
