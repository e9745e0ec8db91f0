import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, FIXED_SHAPE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  empty: { text: 'textSecondary', fill: 'surface', border: 'outline', borderWidth: 1 },
  selected: { text: 'onPrimary', fill: 'primary', border: 'primary', borderWidth: 1 },
  wrong: { text: 'onDanger', fill: 'danger', border: 'danger', borderWidth: 1 },
  /** The key's option, where the student marked something else. */
  expected: { text: 'primary', fill: 'primaryTint', border: 'primary', borderWidth: 2.5 },
  /** A mark that has no outcome yet. */
  marked: { text: 'surface', fill: 'text', border: 'text', borderWidth: 1 },
  missing: { text: 'danger', fill: 'surface', border: 'danger', borderWidth: 1 },
} as const satisfies Record<
  string,
  { text: ColorName; fill: ColorName; border: ColorName; borderWidth: number }
>;

export type BubbleAppearance = keyof typeof APPEARANCES;

interface OptionBubbleProps {
  letter: string;
  appearance: BubbleAppearance;
  isSelected: boolean;
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** One option of a question row. */
export function OptionBubble({
  letter,
  appearance,
  isSelected,
  accessibilityLabel,
  onPress,
  isDisabled,
}: OptionBubbleProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill, border, borderWidth } = APPEARANCES[appearance];
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.bubble, { backgroundColor: colors[fill], borderColor: colors[border], borderWidth }]}
      >
        <Text variant="label" color={text} maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
          {letter}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    height: 48,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
