import type { PickedFile } from '@/types/files';
import type { ParsedRoster, RosterFileError } from '@/types/rosterImport';

import { MAX_ROSTER_BYTES, MAX_ROSTER_MEGABYTES } from './limits';
import { parseRosterFile, type RosterParseOptions } from './parseRosterFile';

export type RosterReadError = RosterFileError | { code: 'unreadable_file' };
export type RosterReadResult = { roster: ParsedRoster; fileError?: never } | { fileError: RosterReadError };

/** Parses and releases a picked file. A file above MAX_ROSTER_BYTES is refused without being read. */
export async function readRosterFile(
  file: PickedFile,
  options: RosterParseOptions,
): Promise<RosterReadResult> {
  try {
    if (file.byteCount > MAX_ROSTER_BYTES) {
      return { fileError: { code: 'file_too_large', maxMegabytes: MAX_ROSTER_MEGABYTES } };
    }
    const bytes = await file.readBytes(0, file.byteCount).catch(() => null);
    return bytes ? parseRosterFile(bytes, options) : { fileError: { code: 'unreadable_file' } };
  } finally {
    file.release();
  }
}
