import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { DeletionImpact } from '@/services/roster/deletion';

const COUNT_ICONS = [
  ['classCount', 'easel-outline'],
  ['studentCount', 'people-outline'],
  ['testCount', 'document-text-outline'],
  ['resultCount', 'checkmark-done-outline'],
] as const;

interface DeletionDialogProps {
  name: string;
  impact: DeletionImpact;
  onConfirm(): void;
  onCancel(): void;
}

export function DeletionDialog({ name, impact, onConfirm, onCancel }: DeletionDialogProps): ReactElement {
  const { colors } = useTheme();
  const { t, formatNames } = useLocale();
  const counts = COUNT_ICONS.filter(([countName]) => impact[countName] > 0);
  return (
    <Dialog
      title={t('roster.deletion.title', { name })}
      message={t(counts.length > 0 ? 'roster.deletion.messageWithCounts' : 'roster.deletion.message')}
      actions={[{ label: t('common.delete'), variant: 'danger', onPress: onConfirm }]}
      onCancel={onCancel}
    >
      {counts.length > 0 && (
        <View style={[styles.counts, { backgroundColor: colors.lowTint }]}>
          {counts.map(([countName, icon]) => (
            <Row key={countName}>
              <Icon name={icon} size={18} color="low" />
              <Text variant="label" color="low" style={styles.count}>
                {t(`common.${countName}`, { count: impact[countName] })}
              </Text>
            </Row>
          ))}
        </View>
      )}
      {impact.affectedTests.length > 0 && (
        <Text color="textSecondary">{t('roster.deletion.affectedTests')}</Text>
      )}
      {impact.affectedTests.map((test) => (
        <View key={test.id}>
          <Text variant="label">{test.name}</Text>
          <Text variant="metadata" color="textSecondary">
            {`${formatNames(test.classNames)} · ${t('common.resultCount', { count: test.resultCount })}`}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.small, padding: 14, borderRadius: RADIUS.control },
  count: { flex: 1 },
});
