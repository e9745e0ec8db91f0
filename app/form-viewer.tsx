import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormProgressLine } from '@/components/forms/FormProgressLine';
import { SendPdfButtons } from '@/components/forms/SendPdfButtons';
import { ViewerFailure } from '@/components/forms/ViewerFailure';
import { BusyLine } from '@/components/ui/BusyLine';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useBlankForm } from '@/hooks/useBlankForm';
import { useFormViewer } from '@/hooks/useFormViewer';
import { useLocale } from '@/hooks/useLocale';
import { type PdfDestination, useSendPdf } from '@/hooks/useSendPdf';
import { getTemplate } from '@/services/forms/templates';
import type { ScreenProps } from '@/types/navigation';

export function FormViewerScreen({ route: { params } }: ScreenProps<'FormViewer'>): ReactElement {
  const { t } = useLocale();
  const { PdfView } = useAppContext();
  const template = getTemplate(params.templateId);
  const form = useBlankForm(template, params.formsPerPage);
  const { pdfBytes, isRendered, failureReason, ...viewer } = useFormViewer(form);
  const sendPdf = useSendPdf();
  const send = useAction(
    (destination: PdfDestination) => pdfBytes && sendPdf(destination, pdfBytes, form.fileName),
  );

  const { questionCount, optionCount } = template;
  const formName = t('common.formType', { questionCount, optionCount });
  const hasFooter = pdfBytes !== null || failureReason === null;
  return (
    <Screen
      title={t('forms.blankTitle')}
      subtitle={formName}
      footer={hasFooter && <SendPdfButtons isDisabled={!pdfBytes || send.isBusy} onSend={send.run} />}
    >
      {failureReason && <ViewerFailure reason={failureReason} onReload={viewer.reload} />}
      {!failureReason && pdfBytes && (
        <PdfView
          pdfBytes={pdfBytes}
          label={formName}
          onLoad={viewer.handleRendered}
          onError={viewer.handleRenderError}
        />
      )}
      {!failureReason && !isRendered && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          {form.progress ? (
            <FormProgressLine progress={form.progress} />
          ) : (
            <BusyLine label={t('forms.opening')} />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
});
