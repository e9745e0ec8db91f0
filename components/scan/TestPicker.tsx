import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { listReadyTests } from '@/services/scan/scanQueries';

interface TestPickerProps {
  selectedTestId: string | null;
  onSelect(testId: string): void;
  onClose(): void;
}

export function TestPicker({ selectedTestId, onSelect, onClose }: TestPickerProps): ReactElement {
  const { t, formatDate, formatNames } = useLocale();
  const tests = useQuery(listReadyTests);
  return (
    <BottomSheet title={t('scan.chooseTest')} onClose={onClose}>
      <RowGroup>
        {tests.map(({ id, name, date, classNames, scannedCount, enrolledCount }) => (
          <ActionRow
            key={id}
            title={name}
            detail={[
              formatNames(classNames),
              formatDate(date),
              t('common.scannedCount', { scanned: scannedCount, enrolled: enrolledCount }),
            ].join(' · ')}
            isSelected={id === selectedTestId}
            onPress={() => {
              onClose();
              onSelect(id);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
