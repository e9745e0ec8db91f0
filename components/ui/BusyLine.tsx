import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Row } from './Row';
import { Text } from './Text';

/** The spinner is native, so it turns while the JS thread is blocked. */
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
