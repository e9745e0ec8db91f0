import { read, utils } from 'xlsx';

/** Returns each worksheet's rows by name. A text cell is a string, a number cell a number, and an empty cell null. */
export function readWorksheetRows(bytes) {
  const { SheetNames, Sheets } = read(bytes, { type: 'array' });
  return Object.fromEntries(
    SheetNames.map((name) => [name, utils.sheet_to_json(Sheets[name], { header: 1, defval: null })]),
  );
}
