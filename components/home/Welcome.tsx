import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SheetDrawing } from '@/components/ui/SheetDrawing';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

// In a shorter window, the drawing pushes the guidance button below the tab bar.
const MIN_HEIGHT_WITH_DRAWING = 700;

export function Welcome(): ReactElement {
  const { t } = useLocale();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.welcome}>
      {height / fontScale >= MIN_HEIGHT_WITH_DRAWING && <SheetDrawing icon="scan-outline" />}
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
