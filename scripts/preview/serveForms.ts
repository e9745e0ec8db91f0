import type { Page } from 'playwright-core';

import { DEV_CONFIG } from '@/dev/devConfig';
import { loadFormFonts } from '@/scripts/support/loadFormFonts';
import { createFormPdf } from '@/services/forms/createFormPdf';
import { getFormFileName } from '@/services/forms/formFileName';
import { FORM_TEMPLATES } from '@/services/forms/templates';

export const FORMS_URL_PATTERN = `${DEV_CONFIG.formsUrl}*`;

/** Returns the PDF that the website offers as fileName. */
export function createWebsitePdf(fileName: string): Promise<Uint8Array> {
  const options = FORM_TEMPLATES.flatMap((template) =>
    (['en', 'tr'] as const).flatMap((language) =>
      ([1, 2] as const).map((formsPerPage) => ({ template, language, formsPerPage })),
    ),
  ).find((form) => getFormFileName(form.template.id, form.language, form.formsPerPage) === fileName);
  if (!options) throw new Error(`fileName ${fileName} is not a form`);
  return createFormPdf({ ...options, fonts: loadFormFonts() });
}

/** Answers the preview's downloads in place of the forms website. */
export async function serveForms(page: Page, createBody = createWebsitePdf): Promise<void> {
  await page.route(FORMS_URL_PATTERN, async (route) => {
    const body = await createBody(route.request().url().slice(DEV_CONFIG.formsUrl.length));
    await route.fulfill({ body: Buffer.from(body), headers: { 'Access-Control-Allow-Origin': '*' } });
  });
}
