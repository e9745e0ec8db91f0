import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetDrawing } from '@/components/ui/SheetDrawing';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

export function Welcome(): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.welcome}>
      <SheetDrawing icon="scan-outline" />
      <Text variant="section" isCentered>
        {t('home.welcomeTitle')}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {t('home.welcomeMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: 4, marginBottom: SPACING.small },
  message: { maxWidth: 300 },
});
