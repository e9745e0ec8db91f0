import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({ icon, label, onPress, color, background }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
