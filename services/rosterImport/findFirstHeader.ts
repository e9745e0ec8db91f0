import { readCsvRecords } from './csvRecords';
import { findHeaderColumns, hasStudentColumns, listMissingColumns } from './headerColumns';
import type { RosterHeader } from './splitBlocks';

import type { RosterColumn } from '@/types/rosterImport';

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_RECORD_COUNT = 60;

/**
 * Finds the header, and with it the delimiter: counting delimiters instead would be misled by titles and by
 * names with commas. Without a header, lists what the closest record lacks.
 */
export function findFirstHeader(
  text: string,
): { delimiter: string; header: RosterHeader } | { missingColumns: RosterColumn[] } {
  const leadingText = `${text.slice(0, HEADER_SEARCH_LENGTH)}\n`;
  let fewestMissingColumns: RosterColumn[] = ['number', 'name', 'class'];
  for (const delimiter of DELIMITERS) {
    if (delimiter !== ',' && !leadingText.includes(delimiter)) continue;
    const records = readCsvRecords(leadingText, delimiter, HEADER_SEARCH_RECORD_COUNT);
    for (let recordIndex = 0; recordIndex < records.length; recordIndex++) {
      const columns = findHeaderColumns(records, recordIndex);
      if (hasStudentColumns(columns))
        return { delimiter, header: { headerCells: records[recordIndex].cells, columns } };
      const missingColumns = listMissingColumns(columns);
      if (missingColumns.length < fewestMissingColumns.length) fewestMissingColumns = missingColumns;
    }
  }
  return { missingColumns: fewestMissingColumns };
}
