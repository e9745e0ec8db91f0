import { classifyRecord } from './classifyRecord';
import type { ClassLabel } from './classNames';
import type { CsvRecord } from './csvRecords';
import type { StudentColumns } from './headerColumns';

export interface RosterHeader {
  headerCells: string[];
  columns: StudentColumns;
}

/** Consecutive student records with the same header and title. */
export interface RosterBlock extends RosterHeader {
  /** The class in the e-Okul title above the records. */
  titleClass: ClassLabel | null;
  records: CsvRecord[];
}

/** Above the first header, a record with fewer values is a title, even if it starts with a year. */
const MIN_STUDENT_VALUE_COUNT = 3;

/**
 * Groups the student records by header and title, and drops titles and footers. A record that is not
 * recognised as one of those stays, so that the preview reports it as an error.
 */
export function splitBlocks(records: CsvRecord[], firstHeader: RosterHeader): RosterBlock[] {
  let block: RosterBlock = { ...firstHeader, titleClass: null, records: [] };
  const blocks = [block];
  let isAboveFirstHeader = true;
  let isInTitle = false;
  let pendingTextCount = 0;

  function startBlock(changes: Partial<RosterBlock>): void {
    block = { ...block, ...changes, records: [] };
    blocks.push(block);
  }

  /** Keeps a block with an unrecognised title from inheriting the previous block's class. */
  function endClass(): void {
    if (block.titleClass && !isInTitle) startBlock({ titleClass: null });
  }

  /** Single texts directly above a header or a class title belong to that title. */
  function dropPendingTexts(): void {
    block.records.length -= pendingTextCount;
  }

  records.forEach((record, recordIndex) => {
    const kind = classifyRecord(records, recordIndex, block.columns);
    switch (kind.type) {
      case 'header':
        dropPendingTexts();
        startBlock({ headerCells: record.cells, columns: kind.columns });
        isAboveFirstHeader = false;
        isInTitle = false;
        break;
      case 'classTitle':
        dropPendingTexts();
        startBlock({ titleClass: kind.titleClass });
        isInTitle = true;
        break;
      case 'classBoundary':
        endClass();
        return;
      case 'pageDetail':
        return;
      case 'singleText':
        endClass();
        block.records.push(record);
        pendingTextCount++;
        return;
      case 'numberedStudent':
        if (isAboveFirstHeader && record.cells.filter(Boolean).length < MIN_STUDENT_VALUE_COUNT) return;
        block.records.push(record);
        isInTitle = false;
        break;
      case 'unknown':
        if (isAboveFirstHeader) return;
        block.records.push(record);
        break;
    }
    pendingTextCount = 0;
  });
  return blocks;
}
