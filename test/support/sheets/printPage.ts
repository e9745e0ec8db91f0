import { loadFormFonts } from '@/scripts/support/loadFormFonts';
import { createFormPdf } from '@/services/forms/createFormPdf';
import { getTemplate } from '@/services/forms/templates';
import { mapFormPointToPixels, rasterizePdf } from '@/test/support/rasterizePdf';
import type { FormTemplate, Point, SheetStudent, TemplateId } from '@/types/forms';
import type { GrayFrame } from '@/types/reader';

/** A flat scan of one printed form. */
export interface Page extends GrayFrame {
  template: FormTemplate;
  /** The centre of the top-left corner marker, in pixels. */
  origin: Point;
  pixelsPerMm: number;
}

/** Rasterises the app's own PDF: a blank form, or the named sheet of student. */
export async function printPage(templateId: TemplateId, student?: SheetStudent): Promise<Page> {
  const template = getTemplate(templateId);
  const pdf = await createFormPdf({
    template,
    language: 'en',
    formsPerPage: 1,
    fonts: loadFormFonts(),
    students: student && [student],
  });
  const origin = mapFormPointToPixels({ x: 0, y: 0 });
  return {
    ...rasterizePdf(pdf),
    template,
    origin,
    pixelsPerMm: mapFormPointToPixels({ x: 1, y: 0 }).x - origin.x,
  };
}
