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

/** The test pill with the count of scanned students, and the count of review items. */
export function ScanHeader({ testId, onSwitchTest }: ScanHeaderProps): ReactElement | null {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { t, formatNames } = useLocale();
  const summary = useQuery(getTestSummary, testId);
  if (!summary) return null;

  const { name, classNames, scannedCount, enrolledCount, reviewItemCount } = summary;
  const counts = { scanned: scannedCount, enrolled: enrolledCount };
  const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_SHAPE_MAX_FONT_SCALE };
  return (
    <>
      <Touchable
        aria-label={`${t('scan.switchTest', { name })}, ${t('common.scannedCount', counts)}`}
        onPress={() => onSwitchTest()}
        style={[styles.pill, styles.testPill, { backgroundColor: colors.surfaceMuted }]}
      >
        <View style={styles.titles}>
          <Text role="heading" variant="label" {...singleLine}>
            {name}
          </Text>
          <View style={styles.metadata}>
            <Text variant="metadataStrong" color="high" {...singleLine}>
              {t('common.scannedOfEnrolled', counts)}
            </Text>
            <Text variant="metadata" color="textSecondary" {...singleLine} style={styles.titles}>
              · {formatNames(classNames)}
            </Text>
          </View>
        </View>
        <Icon name="chevron-down" size={18} color="textSecondary" />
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
  testPill: { flex: 1, paddingLeft: SPACING.gutter, paddingVertical: 4 },
  metadata: { flexDirection: 'row', gap: 4 },
  titles: { flex: 1 },
});
