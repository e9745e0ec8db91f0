import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

/** The spinner is native, so it turns while the JS thread draws a PDF. */
export function BusyLine({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row aria-live="polite">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="metadataStrong" color="primary" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
