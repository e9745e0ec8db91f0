import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Shown above the cancel button. The buttons stay in view while the text scrolls. */
  actions: ButtonProps[];
  cancelLabel?: string;
  onCancel(): void;
}

/**
 * Open while it is mounted. On a phone it covers toasts, so close it before an action that can fail,
 * or show the failure inside it.
 */
export function Dialog({
  title,
  message,
  children,
  actions,
  cancelLabel,
  onCancel,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <Overlay onClose={onCancel} style={styles.overlay}>
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {!!message && <Text color="textSecondary">{message}</Text>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.gutter },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '84%', borderRadius: RADIUS.dialog, overflow: 'hidden' },
  content: { gap: SPACING.medium, padding: 24, paddingBottom: SPACING.small },
  actions: { gap: SPACING.small, padding: 24, paddingTop: SPACING.medium },
});
