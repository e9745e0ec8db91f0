import { loadNodeSkia } from '@/scripts/support/loadNodeSkia';
import { CORNER_MARKERS } from '@/services/forms/geometry';
import { getQuestionRegion, IDENTITY_REGION_MM, SHEET_REGION_MM } from '@/services/forms/regions';
import { renderSheetRegion } from '@/services/reader/renderSheetRegion';
import { createPictureKey, recordPicture } from '@/services/results/resultPictures';
import { saveReading } from '@/services/results/saveReading';
import { mapFormPointToPixels } from '@/test/support/rasterizePdf';
import { listMarks, markPage } from '@/test/support/sheets/markPage';
import { printPage } from '@/test/support/sheets/printPage';
import type { StorageContext } from '@/types/dependencies';
import type { Rectangle } from '@/types/forms';
import type { SheetReading } from '@/types/reader';
import type { PictureKind } from '@/types/results';

const PIXELS_PER_MM = 8;
const FAINT_MARK = { darkness: 0.3, radiusMm: 1.4 };

const skiaPromise = loadNodeSkia();

/** Saves reading with pictures of a rasterised form that carries it. student is printed on the form. */
export async function seedScannedSheet(
  storage: StorageContext,
  testId: string,
  reading: SheetReading,
  student: { name: string; number: string },
  kinds: PictureKind[],
): Promise<void> {
  const skia = await skiaPromise;
  const page = await printPage(reading.templateId, { ...student, className: '9-B' });
  const uncertainRowYs = reading.uncertainQuestions.map(
    (number) => page.template.questionRows[number - 1][0].y,
  );
  const marks = listMarks(page.template, reading, 0.7).map((mark) =>
    uncertainRowYs.includes(mark.y) ? { ...mark, ...FAINT_MARK } : mark,
  );
  const frame = markPage(page, marks);
  const [a, b, c, d] = CORNER_MARKERS.map((marker) => mapFormPointToPixels(marker));
  const { id: resultId } = saveReading(storage, testId, reading);

  async function storePicture(
    kind: PictureKind,
    regionMm: Rectangle,
    questionNumber: number | null,
  ): Promise<void> {
    if (!kinds.includes(kind)) return;
    const key = createPictureKey(storage.createId);
    await storage.mediaStore.put(key, renderSheetRegion(skia, frame, [a, b, c, d], regionMm, PIXELS_PER_MM));
    recordPicture(storage.database, { key, resultId, kind, questionNumber });
  }

  await storePicture('sheet', SHEET_REGION_MM, null);
  await storePicture('identity', IDENTITY_REGION_MM, null);
  for (const questionNumber of reading.uncertainQuestions) {
    await storePicture('question', getQuestionRegion(page.template, questionNumber), questionNumber);
  }
}
