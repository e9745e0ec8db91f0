import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { Choice } from './ChoiceTiles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlinedTabsProps<Value> {
  tabs: Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function UnderlinedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: UnderlinedTabsProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.border }]}>
      {tabs.map(({ value, label, detail }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.tab}
          >
            <Text variant="label" color={color} isCentered maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
              {label}
            </Text>
            {!!detail && (
              <Text
                variant="caption"
                color={color}
                isCentered
                maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
              >
                {detail}
              </Text>
            )}
            {isSelected && <View style={[styles.underline, { backgroundColor: colors.accent }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: { flex: 1, minHeight: 48, justifyContent: 'center', paddingVertical: SPACING.small },
  underline: {
    position: 'absolute',
    left: SPACING.medium,
    right: SPACING.medium,
    bottom: -1,
    height: 3,
    borderRadius: RADIUS.pill,
  },
});
