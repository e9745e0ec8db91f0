import type { TFunction } from 'i18next';

import type { RosterRowError } from '@/types/rosterImport';

import type { RosterReadError } from './readRosterFile';

const MAX_SHOWN_CELL_LENGTH = 100;

/** An invalid cell can be as long as the file. */
export function truncateCell(cell: string): string {
  return cell.length > MAX_SHOWN_CELL_LENGTH ? `${cell.slice(0, MAX_SHOWN_CELL_LENGTH)}…` : cell;
}

export function describeFileError(t: TFunction, error: RosterReadError): { cause: string; remedy: string } {
  const values =
    error.code === 'missing_column'
      ? { columnNames: error.columns.map((column) => t(`rosterImport.columns.${column}`)).join(', ') }
      : error;
  return {
    cause: t(`rosterImport.fileErrors.${error.code}.cause`, { replace: values }),
    remedy: t(`rosterImport.fileErrors.${error.code}.remedy`, { replace: values }),
  };
}

export function describeRowError(t: TFunction, error: RosterRowError): string {
  const values = 'value' in error ? { ...error, value: truncateCell(error.value) } : error;
  return t(`rosterImport.rowErrors.${error.code}`, { replace: values });
}
