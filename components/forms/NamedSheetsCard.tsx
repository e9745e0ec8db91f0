import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BusyLine } from '@/components/ui/BusyLine';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useCreateFormPdf } from '@/hooks/useCreateFormPdf';
import { useLocale } from '@/hooks/useLocale';
import { type PdfDestination, useSendPdf } from '@/hooks/useSendPdf';
import { createFileName } from '@/services/files/createFileName';
import { sortByClass } from '@/services/forms/sheetStudents';
import type { FormsPerPage, FormTemplate, SheetStudent } from '@/types/forms';

import { SendPdfButtons } from './SendPdfButtons';

export interface SheetLayout {
  template: FormTemplate;
  formsPerPage: FormsPerPage;
}

interface NamedSheetsCardProps extends SheetLayout {
  /** At least one. */
  students: SheetStudent[];
  testName?: string;
}

/** Named sheets are drawn for each request and never stored, so that they follow the roster. */
export function NamedSheetsCard({ students, ...pdfOptions }: NamedSheetsCardProps): ReactElement {
  const { t, compareNames } = useLocale();
  const createFormPdf = useCreateFormPdf();
  const sendPdf = useSendPdf();
  const [isCreating, setIsCreating] = useState(false);

  const { run, isBusy } = useAction(async (destination: PdfDestination) => {
    setIsCreating(true);
    const pdfBytes = await createFormPdf({
      ...pdfOptions,
      students: sortByClass(students, compareNames),
    }).finally(() => setIsCreating(false));
    const subject = pdfOptions.testName ?? students[0].className;
    await sendPdf(destination, pdfBytes, createFileName([subject, t('forms.named.title')], 'pdf'));
  });

  const pageCount = Math.ceil(students.length / pdfOptions.formsPerPage);
  return (
    <Card style={styles.card}>
      <Row style={styles.summary}>
        <Disc icon="documents-outline" />
        <View style={styles.texts}>
          <Text variant="rowTitle">
            {t('common.studentCount', { count: students.length })} ·{' '}
            {t('forms.named.pageCount', { count: pageCount })}
          </Text>
          {isCreating ? (
            <BusyLine label={t('forms.named.creating')} />
          ) : (
            // expo-print preselects double-sided printing on iOS.
            <Text variant="metadata" color="textSecondary">
              {t('forms.named.singleSided')}
            </Text>
          )}
        </View>
      </Row>
      <SendPdfButtons isDisabled={isBusy} onSend={run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  summary: { gap: SPACING.medium },
  texts: { flex: 1, gap: 2 },
});
