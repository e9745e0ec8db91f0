import { parseRosterFile } from '../parseRosterFile';
import { planRosterImport } from '../planRosterImport';

export const EMPTY_SCHOOL = {
  existingClasses: [],
  existingStudents: [],
  addLeadingZeros: false,
  classRenames: {},
};

export function parseFile(content, requiresClassColumn = true) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return parseRosterFile(bytes, { requiresClassColumn });
}

export function planFile(content, options = {}) {
  const { roster, fileError } = parseFile(content, !options.defaultClassId);
  if (fileError) throw new Error(`fileError is ${JSON.stringify(fileError)}, expected none`);
  return planRosterImport(roster, { ...EMPTY_SCHOOL, ...options });
}

/** Formats a valid row as "number|name|class", and an invalid row as "line:code". */
export function listRows(content, options = {}) {
  return planFile(content, options).rows.map((row) =>
    row.status === 'error' ? `${row.line}:${row.error.code}` : `${row.number}|${row.name}|${row.className}`,
  );
}
