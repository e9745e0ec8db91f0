import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces hint. */
  error?: string;
}

/** A label above any control, with its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {!!error && (
        <Row role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="metadataStrong" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text variant="metadata" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small, marginBottom: 4 },
  error: { gap: 6 },
  errorText: { flex: 1 },
});
