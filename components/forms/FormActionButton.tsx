import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING } from '@/constants/theme';

interface FormActionButtonProps {
  icon: IconName;
  label: string;
  /** Tells a screen reader which of the cards the button belongs to. */
  formName: string;
  isDisabled: boolean;
  onPress(): void;
}

export function FormActionButton({
  icon,
  label,
  formName,
  isDisabled,
  onPress,
}: FormActionButtonProps): ReactElement {
  const color = isDisabled ? 'textSecondary' : 'primary';
  return (
    <Touchable
      aria-label={`${label}: ${formName}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={20} color={color} />
      <Text
        variant="metadataStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.small + 2 },
});
