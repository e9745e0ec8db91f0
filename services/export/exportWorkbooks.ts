import { getTranslator } from '@/locales';
import { toCalendarDate } from '@/services/calendarDate';
import { StorageFullError } from '@/services/database/errors';
import { createFileName } from '@/services/files/createFileName';
import { getClass } from '@/services/roster/classes';
import { getClassRanking } from '@/services/statistics/getClassRanking';
import { loadTestRecords } from '@/services/statistics/loadTestRecords';
import { isSupporter } from '@/services/supporter/isSupporter';
import type { AppContext } from '@/types/dependencies';
import type { Language } from '@/types/language';

import { createTestWorksheets, type TestWorkbookOptions } from './createTestWorksheets';
import { ExportError } from './errors';
import { createClassRankingWorksheet } from './rankingWorksheets';
import { type Worksheet, writeXls } from './writeXls';

const XLS_MIME_TYPE = 'application/vnd.ms-excel';

type ExportContext = Pick<AppContext, 'clock' | 'database' | 'fileSharer'>;

async function shareWorkbook(
  { fileSharer }: ExportContext,
  nameParts: string[],
  worksheets: Worksheet[],
): Promise<void> {
  const fileName = createFileName(nameParts, 'xls');
  const bytes = await writeXls(worksheets);
  try {
    await fileSharer.shareFile({
      fileName,
      mimeType: XLS_MIME_TYPE,
      writeContent: (append) => append(bytes),
    });
  } catch (error) {
    const failure = error instanceof StorageFullError ? 'storageFull' : 'shareFailed';
    throw new ExportError(failure, `shareFile rejected fileName ${fileName}`, { cause: error });
  }
}

/** Offers the test's workbook to the share sheet. getExportFailure explains a rejection. */
export async function exportTest(
  context: ExportContext,
  testId: string,
  options: TestWorkbookOptions & { language: Language },
): Promise<void> {
  if (options.includesAnswers && !isSupporter(context.database)) {
    throw new ExportError('supporterRequired', 'includesAnswers is true, and isSupporter is false');
  }
  const records = loadTestRecords(context.database, testId);
  if (!records) throw new ExportError('recordMissing', `testId ${testId} does not exist`);

  // The name of a single class comes first, so that truncation never gives two classes the same file name.
  const classes = records.classes.filter(({ id }) => options.classId === null || id === options.classId);
  const className = classes.length === 1 ? classes[0].name : '';
  await shareWorkbook(
    context,
    [className, records.test.name, records.test.date],
    createTestWorksheets(getTranslator(options.language), records, options),
  );
}

/** Offers the class's overall ranking to the share sheet. getExportFailure explains a rejection. */
export async function exportClassRanking(
  context: ExportContext,
  classId: string,
  language: Language,
): Promise<void> {
  const schoolClass = getClass(context.database, classId);
  if (!schoolClass) throw new ExportError('recordMissing', `classId ${classId} does not exist`);

  const t = getTranslator(language);
  await shareWorkbook(
    context,
    [schoolClass.name, t('workbook.classFileName'), toCalendarDate(new Date(context.clock.now()))],
    [createClassRankingWorksheet(t, getClassRanking(context.database, classId))],
  );
}
