import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** 0 to 1. */
  ratio: number;
  color?: ColorName;
  height?: number;
  /** Leave it out when the figure is written beside the bar. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  ratio,
  color = 'accent',
  height = 6,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      role="progressbar"
      accessible={!!accessibilityLabel}
      aria-hidden={!accessibilityLabel}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { height, backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { height, width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.pill, overflow: 'hidden' },
});
