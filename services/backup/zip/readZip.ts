// Reads a zip file through its central directory (PKWARE APPNOTE, section 4.3). fflate's streaming reader does not
// fit: it verifies no checksum, and ends a stored entry at the first bytes that look like a signature.
import { inflateSync, strFromU8 } from 'fflate';

import { BackupError } from '@/services/backup/errors';
import { assertWithinLimit } from '@/services/backup/limits';
import type { PickedFile } from '@/types/files';

import { computeCrc32 } from './computeCrc32';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const STORED_METHOD = 0;

export interface ZipEntry {
  name: string;
  isStored: boolean;
  checksum: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

async function readRange(file: PickedFile, offset: number, byteCount: number): Promise<Uint8Array> {
  assertWithinLimit('entryByteCount', byteCount);
  const bytes = await file.readBytes(offset, byteCount);
  if (bytes.length < byteCount) {
    throw new BackupError('damaged', `read ${bytes.length} bytes at offset ${offset}, expected ${byteCount}`);
  }
  return bytes;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function parseDirectory(directory: Uint8Array): Map<string, ZipEntry> {
  const view = createView(directory);
  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset < directory.length;) {
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    if (nameOffset > directory.length || view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw new BackupError('damaged', `the central directory has no header at offset ${offset}`);
    }
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    const name = strFromU8(directory.subarray(nameOffset, nameEnd), true);
    entries.set(name, {
      name,
      isStored: view.getUint16(offset + 10, true) === STORED_METHOD,
      checksum: view.getInt32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    // The extra field and the comment follow the name.
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Resolves to the entries by name, or to null when file does not end as a zip file does. */
export async function readZipDirectory(file: PickedFile): Promise<Map<string, ZipEntry> | null> {
  const tailByteCount = Math.min(file.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT);
  const tail = createView(await readRange(file, file.byteCount - tailByteCount, tailByteCount));
  for (let offset = tailByteCount - END_RECORD.byteCount; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const directoryByteCount = tail.getUint32(offset + 12, true);
    const directoryOffset = tail.getUint32(offset + 16, true);
    return parseDirectory(await readRange(file, directoryOffset, directoryByteCount));
  }
  return null;
}

/** Tells whether file begins with an entry of this name, which also shows in a file that was cut short. */
export async function startsWithEntry(file: PickedFile, name: string): Promise<boolean> {
  return strFromU8(await file.readBytes(LOCAL_HEADER.byteCount, name.length), true) === name;
}

function inflateEntry(entry: ZipEntry, compressedBytes: Uint8Array): Uint8Array {
  assertWithinLimit('entryByteCount', entry.byteCount);
  try {
    return inflateSync(compressedBytes, { out: new Uint8Array(entry.byteCount) });
  } catch (error) {
    throw new BackupError('damaged', `${entry.name} cannot be inflated: ${error}`);
  }
}

/** Resolves to the entry's content once its length and its checksum are verified. */
export async function readZipEntry(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = createView(await readRange(file, entry.headerOffset, LOCAL_HEADER.byteCount));
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw new BackupError('damaged', `${entry.name} has no header at offset ${entry.headerOffset}`);
  }
  const headerByteCount = LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
  const storedBytes = await readRange(file, entry.headerOffset + headerByteCount, entry.compressedByteCount);
  const bytes = entry.isStored ? storedBytes : inflateEntry(entry, storedBytes);
  if (bytes.length !== entry.byteCount || computeCrc32(bytes) !== entry.checksum) {
    throw new BackupError('damaged', `${entry.name} does not match its length and checksum`);
  }
  return bytes;
}
