import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ErrorLine } from './ErrorLine';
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
      {!!error && <ErrorLine message={error} />}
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
});
