import Papa from 'papaparse';

export interface CsvRecord {
  /** The line on which the record starts, from 1. */
  line: number;
  /** Trimmed, and without Excel's ="…" wrapper. At least one is not empty. */
  cells: string[];
  hasUnclosedQuote: boolean;
}

const TEXT_FORMULA = /^="(.*)"$/;
const INVISIBLE_CHARACTERS = /[\x01-\x08\x0e-\x1f\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

/** Unifies line ends and removes invisible characters, as `readCsvRecords` requires. */
export function normalizeCsvText(text: string): string {
  return `${text.replace(/\r\r\n|\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '')}\n`;
}

/** Papa Parse recognises an opening quote only as a cell's first character. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`([${delimiter}\\n]) +(?="(?:[^"]|"[${delimiter}\\n]))`, 'g'), '$1');
}

function cleanCell(cell: string): string {
  const trimmedCell = cell.trim();
  return trimmedCell[0] === '=' ? trimmedCell.replace(TEXT_FORMULA, '$1').trim() : trimmedCell;
}

/** Cleans `cells` in place, and skips a record that has no text. */
function addRecord(records: CsvRecord[], line: number, cells: string[], hasUnclosedQuote: boolean): void {
  for (let index = 0, cellCount = cells.length; index < cellCount; index++) {
    if (cells[index] !== '') cells[index] = cleanCell(cells[index]);
  }
  if (cells.some(Boolean)) records.push({ line, cells, hasUnclosedQuote });
}

/** Stray quotes in two rows are valid CSV: one cell, with a line break and a whole row's delimiters. */
function hasAbsorbedRow(cells: string[], delimiter: string): boolean {
  return (
    cells.length > 1 &&
    cells.some(
      (cell) => cell.includes('\n') && /\d/.test(cell) && cell.split(delimiter).length >= cells.length,
    )
  );
}

function countLineFeeds(text: string, startIndex: number, endIndex: number): number {
  let lineFeedCount = 0;
  for (let index = text.indexOf('\n', startIndex); index !== -1 && index < endIndex; lineFeedCount++) {
    index = text.indexOf('\n', index + 1);
  }
  return lineFeedCount;
}

/** Returns the first `maxRecordCount` records that are not empty. */
export function readCsvRecords(
  normalizedText: string,
  delimiter: string,
  maxRecordCount: number,
): CsvRecord[] {
  const text = removeSpacesBeforeQuotes(normalizedText, delimiter);
  const format = { delimiter, newline: '\n' } as const;
  const records: CsvRecord[] = [];
  let line = 1;
  let cursor = 0;
  Papa.parse<string[]>(text, {
    ...format,
    step: ({ data, errors, meta }, parser) => {
      const lineCount = countLineFeeds(text, cursor, meta.cursor);
      const isMalformed = errors.length > 0 || (lineCount > 1 && hasAbsorbedRow(data, delimiter));
      if (isMalformed || records.length === maxRecordCount) return parser.abort();
      addRecord(records, line, data, false);
      line += lineCount;
      cursor = meta.cursor;
    },
  });

  // An unclosed quote would absorb the following rows, so from there on each line is one record.
  for (; cursor < text.length && records.length < maxRecordCount; line++) {
    const lineEnd = text.indexOf('\n', cursor) + 1;
    const lineText = text.slice(cursor, lineEnd);
    const { data, errors } = Papa.parse<string[]>(lineText, format);
    const hasUnclosedQuote = errors.length > 0;
    addRecord(records, line, hasUnclosedQuote ? lineText.split(delimiter) : data[0], hasUnclosedQuote);
    cursor = lineEnd;
  }
  return records;
}
