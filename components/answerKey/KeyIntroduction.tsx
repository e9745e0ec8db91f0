import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

export function KeyIntroduction({
  hasResults,
  onScan,
}: {
  hasResults: boolean;
  onScan(): void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.introduction}>
      {hasResults && <Notice tone="warning" icon="refresh" message={t('answerKey.rescoreNotice')} />}
      <Button
        label={t('answerKey.scan.open')}
        icon="scan-outline"
        variant="secondary"
        isCompact
        onPress={onScan}
      />
      <Text variant="metadata" color="textSecondary" isCentered>
        {t('answerKey.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 10, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
});
