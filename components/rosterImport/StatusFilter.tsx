import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { PlannedRow, RosterImportPlan } from '@/types/rosterImport';

const STATUSES = ['error', 'update', 'new', 'unchanged'] as const;

export type StatusFilterValue = PlannedRow['status'] | 'all';

interface StatusFilterProps {
  plan: RosterImportPlan;
  selectedValue: StatusFilterValue;
  onSelect(value: StatusFilterValue): void;
}

export function StatusFilter({ plan, selectedValue, onSelect }: StatusFilterProps): ReactElement {
  const { t } = useLocale();
  const rowCounts = { all: plan.rows.length, ...plan.rowCounts };
  const values: StatusFilterValue[] = ['all', ...STATUSES.filter((status) => rowCounts[status] > 0)];
  return (
    <View style={styles.filter}>
      <SectionHeader title={t('rosterImport.preview.students')} />
      <ChipScroller>
        {values.map((value) => (
          <Chip
            key={value}
            label={`${t(`rosterImport.preview.status.${value}`)} ${rowCounts[value]}`}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACING.small, paddingBottom: 4 },
});
