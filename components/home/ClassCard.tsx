import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/roster/IconLabel';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTheme } from '@/hooks/useTheme';
import type { ClassSummary } from '@/services/roster/classes';

export function ClassCard({ summary }: { summary: ClassSummary }): ReactElement {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <ListCard
      title={summary.name}
      leading={<View style={[styles.stripe, { backgroundColor: colors.accent }]} />}
      onPress={() => navigation.navigate('ClassDetail', { classId: summary.id })}
    >
      <Row isWrapping style={styles.counts}>
        <IconLabel icon="people-outline" label={t('common.studentCount', { count: summary.studentCount })} />
        <IconLabel icon="document-text-outline" label={t('common.testCount', { count: summary.testCount })} />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.pill },
  counts: { columnGap: SPACING.card, rowGap: 2 },
});
