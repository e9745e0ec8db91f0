import {
  concatTransformationMatrix,
  drawObject,
  grayscale,
  PDFDocument,
  type PDFPage,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
} from 'pdf-lib';

import { getTranslator } from '@/locales';
import type { FormFonts, FormsPerPage, FormTemplate, SheetStudent } from '@/types/forms';
import type { Language } from '@/types/language';

import { layoutStudent } from './artwork/layoutStudent';
import { layoutForm, layoutTestName } from './layoutForm';
import { A4_SIZE_MM, type AffineTransform, getFormTransforms } from './pdf/pageLayout';
import { createShapeEmbedder } from './pdf/shapeEmbedder';

const POINTS_PER_MM = 72 / 25.4;
const CUT_LINE_MARGIN_MM = 7;

export interface FormPdfOptions {
  template: FormTemplate;
  language: Language;
  formsPerPage: FormsPerPage;
  fonts: FormFonts;
  /** One named sheet per student, in this order. Without it, the PDF is one page of blank forms. */
  students?: SheetStudent[];
  testName?: string;
}

function drawCutLine(page: PDFPage): void {
  const margin = CUT_LINE_MARGIN_MM * POINTS_PER_MM;
  const y = page.getHeight() / 2;
  page.drawLine({
    start: { x: margin, y },
    end: { x: page.getWidth() - margin, y },
    thickness: 0.5,
    color: grayscale(0.55),
    dashArray: [4, 4],
  });
}

function drawSheet(page: PDFPage, layers: PDFRef[], transform: AffineTransform): void {
  page.pushOperators(
    pushGraphicsState(),
    // PDF coordinates are points from the bottom-left corner, y pointing up.
    concatTransformationMatrix(POINTS_PER_MM, 0, 0, -POINTS_PER_MM, 0, page.getHeight()),
    concatTransformationMatrix(...transform),
    ...layers.map((layer) => drawObject(page.node.newXObject('Layer', layer))),
    popGraphicsState(),
  );
}

/** Returns a vector PDF of A4 portrait pages. All sheets share one copy of the blank form. */
export async function createFormPdf(options: FormPdfOptions): Promise<Uint8Array> {
  const { template, language, formsPerPage, fonts, students, testName } = options;
  if (students?.length === 0) throw new RangeError('students.length is 0, expected at least 1');

  const t = getTranslator(language);
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(`${t('printedForm.title')} · ${testName ?? template.id}`);
  document.setCreator(t('printedForm.brand'));
  document.setLanguage(language);

  const embedShapes = createShapeEmbedder(document.context, fonts);
  const blankForm = embedShapes([
    ...layoutForm(template, language),
    ...(testName ? [layoutTestName(testName)] : []),
  ]);
  const transforms = getFormTransforms(formsPerPage);
  const sheets = students
    ? students.map((student) => [blankForm, embedShapes(layoutStudent(template, student))])
    : transforms.map(() => [blankForm]);

  for (let sheetIndex = 0; sheetIndex < sheets.length; sheetIndex += formsPerPage) {
    const page = document.addPage([A4_SIZE_MM.width * POINTS_PER_MM, A4_SIZE_MM.height * POINTS_PER_MM]);
    const pageSheets = sheets.slice(sheetIndex, sheetIndex + formsPerPage);
    pageSheets.forEach((layers, slotIndex) => drawSheet(page, layers, transforms[slotIndex]));
    if (formsPerPage === 2) drawCutLine(page);
  }
  return document.save();
}
