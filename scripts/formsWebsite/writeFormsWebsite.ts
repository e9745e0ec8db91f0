import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { loadFormFonts } from '@/scripts/support/loadFormFonts';
import { createFormPdf } from '@/services/forms/createFormPdf';
import { getFormFileName } from '@/services/forms/formFileName';
import { FORM_TEMPLATES } from '@/services/forms/templates';
import { LANGUAGES } from '@/types/language';

import { getPageFileName, renderFormsPage } from './renderFormsPage';

/** Writes every blank form's PDFs and one download page per language. */
export async function writeFormsWebsite(outputDirectory: string): Promise<void> {
  const fonts = loadFormFonts();
  await mkdir(outputDirectory, { recursive: true });
  for (const language of LANGUAGES) {
    await writeFile(path.join(outputDirectory, getPageFileName(language)), renderFormsPage(language));
    for (const template of FORM_TEMPLATES) {
      for (const formsPerPage of [1, 2] as const) {
        const pdf = await createFormPdf({ template, language, formsPerPage, fonts });
        await writeFile(
          path.join(outputDirectory, getFormFileName(template.id, language, formsPerPage)),
          pdf,
        );
      }
    }
  }
}
