import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TestCard } from '@/components/tests/TestCard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { HomeOverview } from '@/services/home/homeOverview';

import { GuidanceCard } from './GuidanceCard';
import { ReviewNotice } from './ReviewNotice';
import { Welcome } from './Welcome';

/** Everything above the schools. */
export function HomeSummary({ overview }: { overview: HomeOverview }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const { guidance, totals, reviewTotals, recentTestIds } = overview;
  return (
    <>
      {guidance?.step === 'addSchool' && <Welcome />}
      {guidance && <GuidanceCard guidance={guidance} />}
      {totals.studentCount > 0 && (
        <Row isStretched>
          <StatTile
            icon="easel-outline"
            value={String(totals.classCount)}
            label={t('home.classes', { count: totals.classCount })}
          />
          <StatTile
            icon="people-outline"
            value={String(totals.studentCount)}
            label={t('home.students', { count: totals.studentCount })}
          />
          <StatTile
            icon="document-text-outline"
            value={String(totals.testCount)}
            label={t('home.tests', { count: totals.testCount })}
          />
        </Row>
      )}
      {reviewTotals.itemCount > 0 && <ReviewNotice totals={reviewTotals} />}
      {recentTestIds.length > 0 && (
        <View style={styles.recentTests}>
          <SectionHeader
            title={t('home.recentTests')}
            trailing={
              <Button
                label={t('home.seeAll')}
                variant="plain"
                isCompact
                onPress={() => navigation.navigate('Tabs', { screen: 'Tests' })}
                style={styles.seeAll}
              />
            }
          />
          {recentTestIds.map((testId) => (
            <TestCard key={testId} testId={testId} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recentTests: { gap: SPACING.small },
  // Aligns the label with the cards' edge, and keeps the touch target from making the heading taller.
  seeAll: { marginRight: -SPACING.medium, marginVertical: -SPACING.small },
});
