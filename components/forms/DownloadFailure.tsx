import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

interface DownloadFailureProps {
  isBusy: boolean;
  onRetry(): void;
  onCreate(): void;
}

export function DownloadFailure({ isBusy, onRetry, onCreate }: DownloadFailureProps): ReactElement {
  const { t } = useLocale();
  const buttonProps = { isCompact: true, isBusy, style: styles.button };
  return (
    <View role="alert" style={styles.failure}>
      <Notice
        isAnnounced
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.noConnection')}
        message={t('forms.downloadFailed')}
      />
      <Row isWrapping>
        <Button {...buttonProps} label={t('common.retry')} onPress={onRetry} />
        <Button {...buttonProps} variant="secondary" label={t('forms.createOnPhone')} onPress={onCreate} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.small, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
  button: { flexGrow: 1 },
});
