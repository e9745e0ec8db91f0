import type { TFunction } from 'i18next';

import { createFileName } from '@/services/files/createFileName';
import type { OutgoingFile } from '@/types/files';

// Without it, Excel decodes the file in the system's code page.
const BYTE_ORDER_MARK = '\ufeff';

/** Returns the header and two example rows. No number has a leading zero, which Excel would remove. */
export function listTemplateRows(t: TFunction): string[][] {
  return [
    [t('rosterImport.columns.number'), t('rosterImport.columns.name'), t('rosterImport.columns.class')],
    ['10234', t('rosterImport.template.firstName'), '9-A'],
    ['10235', t('rosterImport.template.secondName'), '9-B'],
  ];
}

/** The delimiter is the one that Excel expects in the language's region. */
export function createRosterTemplate(t: TFunction): OutgoingFile {
  const lines = listTemplateRows(t).map((cells) => `${cells.join(t('rosterImport.template.delimiter'))}\r\n`);
  return {
    fileName: createFileName([t('rosterImport.template.fileName')], 'csv'),
    mimeType: 'text/csv',
    writeContent: (append) => append(new TextEncoder().encode(BYTE_ORDER_MARK + lines.join(''))),
  };
}
