import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { SheetDrawing } from './SheetDrawing';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Further buttons under action. */
  children?: ReactNode;
}

/** Fills a screen or a list that has nothing to show, or that failed, and says what to do next. */
export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <SheetDrawing icon={icon} tone={tone} />
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: 24,
  },
  message: { maxWidth: 300 },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.small, marginTop: SPACING.medium },
});
