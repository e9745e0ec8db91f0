import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { describeReliability } from '@/services/statistics/labels';
import type { GroupStatistics } from '@/types/statistics';

import { formatCoefficient } from './formatCoefficient';

export function ReliabilityCard({ groups }: { groups: GroupStatistics[] }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {t('statistics.reliabilityTitle')}
      </Text>
      {groups.map(({ group, sheetCount, reliability }) => (
        <Row key={group} style={styles.group}>
          <View style={styles.texts}>
            <Text variant="metadataStrong">
              {t('common.group', { group })} · {t('statistics.frequency.sheetCount', { count: sheetCount })}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {describeReliability(t, reliability.verdict)}
            </Text>
          </View>
          <Text variant="figure" color={reliability.value === null ? 'textSecondary' : 'text'}>
            {formatCoefficient(locale, reliability.value)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.medium },
  texts: { flex: 1, gap: 2 },
});
