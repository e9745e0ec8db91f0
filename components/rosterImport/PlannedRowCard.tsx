import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { describeRowError, truncateCell } from '@/services/rosterImport/errorMessages';
import type { PlannedRow, UpdateRow } from '@/types/rosterImport';

const STATUS_BADGES: Record<PlannedRow['status'], { tone: Tone; icon: IconName }> = {
  new: { tone: 'success', icon: 'add' },
  update: { tone: 'warning', icon: 'swap-horizontal' },
  unchanged: { tone: 'neutral', icon: 'checkmark' },
  error: { tone: 'danger', icon: 'alert-circle' },
};

function RowChanges({ row }: { row: UpdateRow }): ReactElement {
  const { t } = useLocale();
  const values = [
    { column: t('rosterImport.columns.name'), previous: row.previousName, next: row.name },
    { column: t('rosterImport.columns.class'), previous: row.previousClassName, next: row.className },
  ];
  return (
    <>
      {values
        .filter(({ previous, next }) => previous !== next)
        .map((change) => (
          <Text key={change.column} variant="metadata">
            {t('rosterImport.preview.change', change)}
          </Text>
        ))}
      {row.renamesStudentWithResults && (
        <Text variant="metadataStrong" color="middle">
          {t('rosterImport.preview.hasResults')}
        </Text>
      )}
    </>
  );
}

export function PlannedRowCard({ row }: { row: PlannedRow }): ReactElement {
  const { t } = useLocale();
  const details = [t('rosterImport.preview.line', { line: row.line }), row.number, row.className];
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.texts}>
          <Text variant="label" color={row.name ? 'text' : 'textSecondary'} numberOfLines={2}>
            {truncateCell(row.name) || t('rosterImport.preview.noName')}
          </Text>
          <Text variant="metadata" color="textSecondary" numberOfLines={2}>
            {details.filter(Boolean).map(truncateCell).join(' · ')}
          </Text>
        </View>
        <View style={styles.status}>
          <Badge label={t(`rosterImport.preview.status.${row.status}`)} {...STATUS_BADGES[row.status]} />
        </View>
      </Row>
      {row.status === 'update' && <RowChanges row={row} />}
      {row.status === 'error' && (
        <Text variant="metadata" color="low">
          {describeRowError(t, row.error)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 10 },
  texts: { flex: 1 },
  status: { maxWidth: '50%' },
});
