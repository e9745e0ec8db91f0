import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceTilesProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  isDisabled?: boolean;
}

/** One of two or three choices, as tiles of equal width. */
export function ChoiceTiles<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
  isDisabled,
}: ChoiceTilesProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} isStretched>
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(choice.value)}
            style={[
              styles.tile,
              !choice.detail && styles.centered,
              isSelected
                ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
                : { backgroundColor: colors.surface, borderColor: colors.border },
              isDisabled && !isSelected && styles.disabled,
            ]}
          >
            <Text
              variant="rowTitle"
              color={isSelected ? 'primary' : 'text'}
              isCentered
              maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
            >
              {choice.label}
            </Text>
            {!!choice.detail && (
              <Text
                variant="metadata"
                color={isSelected ? 'primary' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
              >
                {choice.detail}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 54,
    paddingHorizontal: 4,
    paddingVertical: SPACING.small,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  centered: { justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
