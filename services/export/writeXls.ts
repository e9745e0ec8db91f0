import type { CellObject } from 'xlsx';

/** A string is always a text cell, and a number a number cell. null leaves the cell empty. */
export type CellValue = string | number | null;

export interface Column {
  header: string;
  /** In characters. Defaults to what header needs. */
  width?: number;
  numberFormat?: '0.00' | '0%';
}

export interface Worksheet {
  name: string;
  columns: Column[];
  /** The rows under the header. */
  rows: CellValue[][];
}

export const NAME_COLUMN_WIDTH = 32;
const MIN_COLUMN_WIDTH = 5;
const HEADER_PADDING = 2;

function createCell(value: CellValue, column: Column): CellObject | null {
  if (value === null) return null;
  return typeof value === 'string' ? { t: 's', v: value } : { t: 'n', v: value, z: column.numberFormat };
}

function getColumnWidth({ header, width }: Column): number {
  return width ?? Math.max(MIN_COLUMN_WIDTH, header.length + HEADER_PADDING);
}

/** Returns a BIFF8 workbook. xlsx is loaded on the first call, because it is too large for the start-up path. */
export async function writeXls(worksheets: Worksheet[]): Promise<Uint8Array> {
  const { utils, write } = await import('xlsx');
  const workbook = utils.book_new();
  for (const { name, columns, rows } of worksheets) {
    const cells = [columns.map(({ header }) => header), ...rows].map((row) =>
      row.map((value, index) => createCell(value, columns[index])),
    );
    // An array of rows is xlsx's dense form of a sheet, which needs no address per cell.
    const sheet = Object.assign(cells, {
      '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 }),
      '!cols': columns.map((column) => ({ wch: getColumnWidth(column) })),
    });
    utils.book_append_sheet(workbook, sheet, name);
  }
  return new Uint8Array(write(workbook, { bookType: 'biff8', type: 'array' }));
}
