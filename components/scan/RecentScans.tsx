import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ScoreDisc } from '@/components/ui/ScoreDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SHAPE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import type { HoldHandlers } from '@/hooks/useHeldValue';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { RecentScan } from '@/services/scan/scanQueries';

interface RecentScansProps {
  scans: RecentScan[];
  holdHandlers: HoldHandlers;
  onOpen(resultId: string): void;
}

export function RecentScans({ scans, holdHandlers, onOpen }: RecentScansProps): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useLocale();
  if (scans.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="group"
      aria-label={t('scan.recentScans')}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {scans.map(({ resultId, studentName, scoreHundredths, flagCount }) => {
        const name = studentName ?? t('common.unknownStudent');
        return (
          <Touchable
            key={resultId}
            aria-label={t('scan.openResult', { name })}
            {...holdHandlers}
            onPress={() => onOpen(resultId)}
            style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.border }]}
          >
            <ScoreDisc scoreHundredths={scoreHundredths} size={36} />
            <Text
              variant="metadataStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </Text>
            {flagCount > 0 && <Icon name="flag" size={14} color="middle" />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.medium },
  content: { gap: 6, paddingHorizontal: SPACING.medium },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 3,
    paddingRight: SPACING.medium,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  name: { maxWidth: 130 },
});
