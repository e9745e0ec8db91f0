// Usage: npm run preview:roster -- FILE... Prints one JSON line per file, as imported into an empty school.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRosterFile } from '@/services/rosterImport/parseRosterFile';
import { planRosterImport } from '@/services/rosterImport/planRosterImport';

function previewRoster(bytes: Uint8Array): object {
  const result = parseRosterFile(bytes, { requiresClassColumn: true });
  if (result.fileError) {
    const { code, ...values } = result.fileError;
    return { fileError: code, ...values };
  }
  const { rows } = planRosterImport(result.roster, {
    existingClasses: [],
    existingStudents: [],
    addLeadingZeros: false,
    classRenames: {},
  });
  return {
    rows: rows
      .filter((row) => row.status !== 'error')
      .map(({ number, name, className }) => ({ number, name, className })),
    errors: rows
      .filter((row) => row.status === 'error')
      .map(({ line, error }) => ({ line, reason: error.code })),
  };
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run preview:roster -- FILE...');
  process.exitCode = 2;
}
for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify({ file: path.basename(filePath), ...previewRoster(readFileSync(filePath)) }));
  } catch (error) {
    console.error(`Cannot preview ${filePath}: ${String(error)}`);
    process.exitCode = 1;
  }
}
