import { normalizeCsvText, readCsvRecords } from './csvRecords';
import { decodeText } from './decodeText';
import { findFirstHeader } from './findFirstHeader';
import { MAX_ROSTER_BYTES, MAX_ROSTER_MEGABYTES, MAX_ROSTER_ROW_COUNT } from './limits';
import { readRows } from './readRows';
import { splitBlocks } from './splitBlocks';

import type { RosterFileError, RosterParseResult } from '@/types/rosterImport';

export interface RosterParseOptions {
  /** False when the import has a default class. */
  requiresClassColumn: boolean;
}

const LINE_FEED = 0x0a;
/** Leaves room for titles, headers and footers. */
const MAX_RECORD_COUNT = 3 * MAX_ROSTER_ROW_COUNT;
const PREFIX_BYTE_COUNT = 512 * 1024;
const TOO_MANY_ROWS: RosterFileError = { code: 'too_many_rows', maxRowCount: MAX_ROSTER_ROW_COUNT };

function parseRosterBytes(bytes: Uint8Array, { requiresClassColumn }: RosterParseOptions): RosterParseResult {
  const text = normalizeCsvText(decodeText(bytes));
  if (!/[^\s;,|"]/.test(text)) return { fileError: { code: 'empty_file' } };

  const headerSearch = findFirstHeader(text);
  if ('missingColumns' in headerSearch) {
    const columns = headerSearch.missingColumns.filter((column) => requiresClassColumn || column !== 'class');
    return { fileError: { code: 'missing_column', columns } };
  }

  const records = readCsvRecords(text, headerSearch.delimiter, MAX_RECORD_COUNT + 1);
  if (records.length > MAX_RECORD_COUNT) return { fileError: TOO_MANY_ROWS };

  const blocks = splitBlocks(records, headerSearch.header);
  const hasClassColumn = blocks.some(({ columns }) => columns.class !== undefined);
  const isEOkulList = !hasClassColumn && blocks.some(({ titleClass }) => titleClass);
  if (requiresClassColumn && !hasClassColumn && !isEOkulList) {
    return { fileError: { code: 'missing_column', columns: ['class'] } };
  }

  const rows = readRows(blocks);
  if (rows.length === 0) return { fileError: { code: 'empty_file' } };
  return rows.length > MAX_ROSTER_ROW_COUNT
    ? { fileError: TOO_MANY_ROWS }
    : { roster: { rows, isEOkulList } };
}

/** Decoding megabytes takes seconds on a phone, and the start of such a file usually exceeds the limit. */
function hasTooManyRowsInPrefix(bytes: Uint8Array, options: RosterParseOptions): boolean {
  if (bytes.length <= 2 * PREFIX_BYTE_COUNT) return false;
  const prefix = bytes.subarray(0, bytes.lastIndexOf(LINE_FEED, PREFIX_BYTE_COUNT) + 1);
  return parseRosterBytes(prefix, options).fileError?.code === 'too_many_rows';
}

/** Reads a CSV student list into validated rows, or refuses the whole file. */
export function parseRosterFile(bytes: Uint8Array, options: RosterParseOptions): RosterParseResult {
  if (bytes.length > MAX_ROSTER_BYTES) {
    return { fileError: { code: 'file_too_large', maxMegabytes: MAX_ROSTER_MEGABYTES } };
  }
  if (bytes.includes(0)) return { fileError: { code: 'unsupported_format' } };
  if (hasTooManyRowsInPrefix(bytes, options)) return { fileError: TOO_MANY_ROWS };
  return parseRosterBytes(bytes, options);
}
