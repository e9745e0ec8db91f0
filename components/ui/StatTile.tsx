import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, FIXED_SHAPE_MAX_FONT_SCALE, SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  value: string;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

/** Tiles in a Row share its width equally. */
export function StatTile({ value, label, icon, iconColor = 'primary' }: StatTileProps): ReactElement {
  return (
    <Card style={styles.tile}>
      {icon && <Icon name={icon} size={20} color={iconColor} />}
      <Text
        variant="figure"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {value}
      </Text>
      <Text
        variant="metadata"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 4, paddingVertical: SPACING.medium },
});
