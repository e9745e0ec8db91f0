import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScoreTone } from '@/components/ui/ScoreDisc';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, SPACING, TONES } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

/** A ScoreDisc for rankings, in which the decimals decide the order. */
export function ScorePill({ scoreHundredths }: { scoreHundredths: number }): ReactElement {
  const { colors } = useTheme();
  const { formatScore } = useLocale();
  const { foreground, background } = TONES[getScoreTone(scoreHundredths)];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Text
        variant="rowTitle"
        color={foreground}
        isTabular
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {formatScore(scoreHundredths)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACING.small + 2, paddingVertical: 3, borderRadius: RADIUS.pill },
});
