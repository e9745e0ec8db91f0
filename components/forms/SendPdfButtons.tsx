import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useLocale } from '@/hooks/useLocale';
import type { PdfDestination } from '@/hooks/useSendPdf';

interface SendPdfButtonsProps {
  isDisabled: boolean;
  onSend(destination: PdfDestination): void;
}

export function SendPdfButtons({ isDisabled, onSend }: SendPdfButtonsProps): ReactElement {
  const { t } = useLocale();
  const buttonProps = { isDisabled, style: styles.button };
  return (
    <Row isWrapping>
      <Button
        {...buttonProps}
        variant="secondary"
        icon="share-outline"
        label={t('forms.share')}
        onPress={() => onSend('share')}
      />
      <Button
        {...buttonProps}
        icon="print-outline"
        label={t('forms.print')}
        onPress={() => onSend('print')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
