import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const MAX_LABEL_FONT_SCALE = 1.1;

interface CameraControlProps {
  /** The icon's filled form, which shows while the control is on. */
  icon: 'scan' | 'sunny' | 'flashlight' | 'options';
  label: string;
  /** Set it, true or false, to make the control a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A round button with its label, in the bar under the camera's picture. */
export function CameraControl({ icon, label, isOn, isDisabled, onPress }: CameraControlProps): ReactElement {
  const { colors } = useTheme();
  const iconName: IconName = isOn ? icon : `${icon}-outline`;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.control, isDisabled && styles.disabled]}
    >
      <View style={[styles.disc, { backgroundColor: isOn ? colors.primary : colors.surfaceMuted }]}>
        <Icon name={iconName} color={isOn ? 'onPrimary' : 'text'} />
      </View>
      <Text variant="caption" isCentered numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 96, alignItems: 'center', gap: 4 },
  disabled: { opacity: 0.45 },
  disc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
