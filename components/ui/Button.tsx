import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Longer than useAction's double-tap interval, so that a quick action shows no spinner.
const SPINNER_DELAY_MS = 450;

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'onDanger', background: 'danger' },
  plain: { foreground: 'primary', background: null },
  plainDanger: { foreground: 'danger', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** From useAction. */
  isBusy?: boolean;
  /** Replaces label for a screen reader. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function useDelayedFlag(flag: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!flag) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [flag]);
  return hasDelayElapsed;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasSpinner = useDelayedFlag(isBusy);
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {hasSpinner ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />
      )}
      <Text variant={isCompact ? 'label' : 'rowTitle'} color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: SPACING.medium },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
