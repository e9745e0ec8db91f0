import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING, TONES } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

function EntryTile({ entry, number }: { entry: string; number: number }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { foreground, background } = TONES[entry ? 'primary' : 'warning'];
  return (
    <View
      accessible
      role="img"
      aria-label={
        entry ? `${t('common.question', { number })}, ${entry}` : t('answerKey.missing', { number })
      }
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="caption" color={foreground} isTabular maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {number}
      </Text>
      <Text variant="rowTitle" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {entry || '?'}
      </Text>
    </View>
  );
}

/** A whole key at a glance, five questions to a line. */
export function KeyPreview({ entries }: { entries: string[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <View key={index} style={styles.cell}>
          <EntryTile entry={entry} number={index + 1} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.small },
  cell: { width: '20%', padding: 2 },
  tile: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: 10,
  },
});
