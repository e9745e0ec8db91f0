import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListContent } from '@/components/ui/ListContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { PlannedClass, PlannedRow, RosterImportPlan } from '@/types/rosterImport';

import { PlannedClassCard } from './PlannedClassCard';
import { PlannedRowCard } from './PlannedRowCard';
import { StatusFilter, type StatusFilterValue } from './StatusFilter';

const COLLAPSED_CLASS_COUNT = 4;

type PlanItem = PlannedClass | 'showAllClasses' | 'filter' | PlannedRow;

function getItemKey(item: PlanItem): string {
  if (typeof item === 'string') return item;
  return 'line' in item ? `row:${item.line}` : `class:${item.sourceName}`;
}

function getItemType(item: PlanItem): string {
  if (typeof item === 'string') return item;
  return 'line' in item ? item.status : 'class';
}

interface PlanListProps {
  plan: RosterImportPlan;
  header: ReactNode;
  onRenameClass(plannedClass: PlannedClass): void;
}

/** The plan's classes and rows in one virtualised list, since a file can have thousands of either. */
export function PlanList({ plan, header, onRenameClass }: PlanListProps): ReactElement {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedFilter, setSelectedFilter] = useState<StatusFilterValue>('all');
  // Adding leading zeros can leave the selected status without rows.
  const filter = selectedFilter !== 'all' && plan.rowCounts[selectedFilter] === 0 ? 'all' : selectedFilter;
  const { classes } = plan;
  const isCollapsed = !isExpanded && classes.length > COLLAPSED_CLASS_COUNT + 1;
  const newCount = plan.newClassNames.length;
  const existingCount = new Set(classes.flatMap(({ classId }) => classId ?? [])).size;
  const items: PlanItem[] = [
    ...(isCollapsed ? [...classes.slice(0, COLLAPSED_CLASS_COUNT), 'showAllClasses' as const] : classes),
    'filter',
    ...plan.rows.filter(({ status }) => filter === 'all' || status === filter),
  ];

  function renderItem({ item }: { item: PlanItem }): ReactElement {
    if (item === 'filter')
      return <StatusFilter plan={plan} selectedValue={filter} onSelect={setSelectedFilter} />;
    if (item === 'showAllClasses') {
      const label = t('rosterImport.preview.showAllClasses', { count: classes.length });
      return <Button label={label} variant="plain" isCompact onPress={() => setIsExpanded(true)} />;
    }
    if ('line' in item) return <PlannedRowCard row={item} />;
    return <PlannedClassCard plannedClass={item} onRename={() => onRenameClass(item)} />;
  }

  return (
    <ListContent
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      header={
        <>
          {header}
          {classes.length > 0 && (
            <SectionHeader
              title={t('rosterImport.preview.classes')}
              trailing={
                <Text
                  variant="metadata"
                  color="textSecondary"
                  maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
                >
                  {t('rosterImport.preview.classCounts', {
                    newCount,
                    existingCount,
                  })}
                </Text>
              }
            />
          )}
        </>
      }
    />
  );
}
