import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

/** A whole key at a glance, five questions to a line. */
export function KeyPreview({ entries }: { entries: string[] }): ReactElement {
  const { t } = useLocale();
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => {
        const number = index + 1;
        return (
          <View key={number} style={styles.cell}>
            <Text
              aria-hidden
              variant="caption"
              color="textSecondary"
              isTabular
              maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
            >
              {number}
            </Text>
            <Disc
              text={entry || '?'}
              tone={entry ? 'primary' : 'warning'}
              size={36}
              accessibilityLabel={
                entry ? `${t('common.question', { number })}, ${entry}` : t('answerKey.missing', { number })
              }
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.small },
  cell: {
    width: '20%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingVertical: 4,
  },
});
