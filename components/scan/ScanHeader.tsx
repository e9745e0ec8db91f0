import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SHAPE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTheme } from '@/hooks/useTheme';
import { getTestSummary } from '@/services/tests/testSummaries';

interface ScanHeaderProps {
  testId: string;
  onSwitchTest(): void;
}

/** The test pill, the count of scanned students, and the count of review items. */
export function ScanHeader({ testId, onSwitchTest }: ScanHeaderProps): ReactElement | null {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { t, compareNames } = useLocale();
  const summary = useQuery(getTestSummary, testId);
  if (!summary) return null;

  const { name, classNames, scannedCount, enrolledCount, reviewItemCount } = summary;
  const counts = { scanned: scannedCount, enrolled: enrolledCount };
  const pillStyle = [styles.pill, { backgroundColor: colors.surfaceMuted }];
  const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_SHAPE_MAX_FONT_SCALE };
  return (
    <>
      <Touchable
        aria-label={t('scan.switchTest', { name })}
        onPress={() => onSwitchTest()}
        style={[pillStyle, styles.testPill]}
      >
        <View style={styles.titles}>
          <Text role="heading" variant="label" {...singleLine}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" {...singleLine}>
            {[...classNames].sort(compareNames).join(', ')}
          </Text>
        </View>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </Touchable>
      <Touchable
        aria-label={t('common.scannedCount', counts)}
        onPress={() => navigation.navigate('TestStatistics', { testId })}
        style={pillStyle}
      >
        <Text variant="label" color="high" {...singleLine}>
          {t('common.scannedOfEnrolled', counts)}
        </Text>
      </Touchable>
      {reviewItemCount > 0 && (
        <Touchable
          aria-label={t('common.reviewCount', { count: reviewItemCount })}
          onPress={() => navigation.navigate('Review', { testId })}
          style={[styles.pill, { backgroundColor: colors.middle }]}
        >
          <Icon name="flag" size={14} color="onPrimary" />
          <Text variant="label" color="onPrimary" {...singleLine}>
            {reviewItemCount}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADIUS.pill,
  },
  testPill: { flex: 1, paddingLeft: SPACING.card },
  titles: { flex: 1 },
});
