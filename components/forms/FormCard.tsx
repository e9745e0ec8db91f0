import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { type FormSource, useBlankForm } from '@/hooks/useBlankForm';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { type PdfDestination, useSendPdf } from '@/hooks/useSendPdf';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTheme } from '@/hooks/useTheme';
import { DownloadError } from '@/services/forms/downloadPdf';
import { isFormStored } from '@/services/forms/storedForms';
import type { FormsPerPage, FormTemplate } from '@/types/forms';

import { DownloadFailure } from './DownloadFailure';
import { FormActionButton } from './FormActionButton';
import { FormProgressLine } from './FormProgressLine';
import { FormSummary } from './FormSummary';

type FormRequest = PdfDestination | 'store';

interface FormCardProps {
  template: FormTemplate;
  formsPerPage: FormsPerPage;
  onPress?(): void;
}

/** Its progress and failure belong to one file, so its key must change with formsPerPage. */
export function FormCard({ template, formsPerPage, onPress }: FormCardProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { config } = useAppContext();
  const navigation = useStackNavigation();
  const sendPdf = useSendPdf();
  const { fileName, progress, loadPdf } = useBlankForm(template, formsPerPage);
  const isStored = useQuery(isFormStored, fileName);
  const [failedRequest, setFailedRequest] = useState<FormRequest | null>(null);

  const { run, isBusy } = useAction(async (request: FormRequest, source: FormSource) => {
    setFailedRequest(null);
    try {
      const pdfBytes = await loadPdf(source);
      if (request !== 'store') await sendPdf(request, pdfBytes, fileName);
    } catch (error) {
      if (!(error instanceof DownloadError)) throw error;
      setFailedRequest(request);
    }
  });

  const storeWording = config.formsUrl === null ? 'save' : 'download';
  const badge = isStored ? (
    <Badge tone="success" icon="checkmark-circle" label={t('forms.stored')} />
  ) : (
    <Badge label={t(`forms.${storeWording}.pending`)} />
  );
  const { questionCount, optionCount } = template;
  const formName = t('common.formType', { questionCount, optionCount });
  const buttonProps = { formName, isDisabled: isBusy };

  return (
    <Card style={styles.card}>
      <FormSummary
        template={template}
        status={progress ? <FormProgressLine progress={progress} /> : badge}
        onPress={onPress}
      />
      {failedRequest && !isStored && (
        <DownloadFailure
          isBusy={isBusy}
          onRetry={() => run(failedRequest, 'website')}
          onCreate={() => run(failedRequest, 'phone')}
        />
      )}
      <View style={[styles.actions, { borderColor: colors.border }]}>
        <FormActionButton
          {...buttonProps}
          icon="eye-outline"
          label={t('forms.view')}
          onPress={() => navigation.navigate('FormViewer', { templateId: template.id, formsPerPage })}
        />
        <FormActionButton
          formName={formName}
          isDisabled={isBusy || isStored}
          icon={isStored ? 'checkmark' : 'download-outline'}
          label={isStored ? t('forms.saved') : t(`forms.${storeWording}.action`)}
          onPress={() => run('store', 'website')}
        />
        <FormActionButton
          {...buttonProps}
          icon="print-outline"
          label={t('forms.print')}
          onPress={() => run('print', 'storage')}
        />
        <FormActionButton
          {...buttonProps}
          icon="share-outline"
          label={t('forms.share')}
          onPress={() => run('share', 'storage')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  actions: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4 },
});
