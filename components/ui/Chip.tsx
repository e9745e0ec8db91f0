import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 56,
    maxWidth: 260,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.55 },
  label: { flexShrink: 1 },
});
