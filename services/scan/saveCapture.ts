import { getQuestionRegion, IDENTITY_REGION_MM, SHEET_REGION_MM } from '@/services/forms/regions';
import { getTemplate } from '@/services/forms/templates';
import { getOpenQuestions } from '@/services/grading/gradeSheet';
import { renderSheetRegion } from '@/services/reader/renderSheetRegion';
import { createPictureKey, discardResolvedPictures, recordPicture } from '@/services/results/resultPictures';
import { listStudentResults } from '@/services/results/resultQueries';
import { saveReading } from '@/services/results/saveReading';
import { isSupporter } from '@/services/supporter/isSupporter';
import type { Database } from '@/types/database';
import type { AppContext, StorageContext } from '@/types/dependencies';
import type { Rectangle } from '@/types/forms';
import type { ResultPicture, ScanResult } from '@/types/results';
import type { Capture } from '@/types/scan';
import type { Test } from '@/types/tests';

export type CaptureContext = StorageContext & Pick<AppContext, 'skia'>;

/** About the resolution of a form that fills a 720×1280 frame. */
const SHEET_PIXELS_PER_MM = 5;
/** Review pictures are shown enlarged. */
const REVIEW_PIXELS_PER_MM = 8;

async function putPicture(
  { skia, mediaStore, createId }: CaptureContext,
  { frame, corners }: Capture,
  regionMm: Rectangle,
  pixelsPerMm: number,
): Promise<string> {
  const key = createPictureKey(createId);
  await mediaStore.put(key, renderSheetRegion(skia, frame, corners, regionMm, pixelsPerMm));
  return key;
}

/** Runs write, which records the file at key, in a transaction. Removes the file when write fails. */
async function commitPicture<Value>(
  { database, mediaStore }: CaptureContext,
  key: string,
  write: () => Value,
): Promise<Value> {
  try {
    return database.runTransaction(write);
  } catch (error) {
    await mediaStore.remove(key);
    throw error;
  }
}

/** Stores the result and, for a supporter, the sheet's image: both or neither. */
export async function saveCapture(
  context: CaptureContext,
  testId: string,
  capture: Capture,
): Promise<ScanResult> {
  const { database } = context;
  if (!isSupporter(database)) return saveReading(context, testId, capture.reading);

  const key = await putPicture(context, capture, SHEET_REGION_MM, SHEET_PIXELS_PER_MM);
  return commitPicture(context, key, () => {
    const result = saveReading(context, testId, capture.reading);
    recordPicture(database, { key, resultId: result.id, kind: 'sheet', questionNumber: null });
    return result;
  });
}

export function hasDisputedResult(database: Database, { testId, studentId }: ScanResult): boolean {
  if (!studentId) return false;
  return listStudentResults(database, testId, studentId).some(({ status }) => status === 'disputed');
}

interface ReviewPicture extends Pick<ResultPicture, 'kind' | 'questionNumber'> {
  regionMm: Rectangle;
}

function listReviewPictures(
  database: Database,
  test: Test,
  result: ScanResult,
  { reading }: Capture,
): ReviewPicture[] {
  const template = getTemplate(reading.templateId);
  const questionPictures = getOpenQuestions(test, result).map((questionNumber): ReviewPicture => ({
    kind: 'question',
    questionNumber,
    regionMm: getQuestionRegion(template, questionNumber),
  }));
  if (result.studentId && !hasDisputedResult(database, result)) return questionPictures;
  return [{ kind: 'identity', questionNumber: null, regionMm: IDENTITY_REGION_MM }, ...questionPictures];
}

/**
 * Stores the pictures that the review queue shows for a saved result, yielding to the event loop before each.
 * Rejects at the first failure, as when the disk is full or the result was undone, and leaves no unrecorded file.
 */
export async function storeReviewPictures(
  context: CaptureContext,
  test: Test,
  result: ScanResult,
  capture: Capture,
): Promise<void> {
  const { database } = context;
  for (const { regionMm, ...picture } of listReviewPictures(database, test, result, capture)) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const key = await putPicture(context, capture, regionMm, REVIEW_PIXELS_PER_MM);
    await commitPicture(context, key, () => {
      recordPicture(database, { ...picture, key, resultId: result.id });
      // The teacher may have resolved the item while the file was written.
      discardResolvedPictures(database, test.id);
    });
  }
}
