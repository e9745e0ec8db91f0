import type { ReactElement } from 'react';

import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { exportClassRanking } from '@/services/export/exportWorkbooks';
import { getClassReviewItems } from '@/services/statistics/getClassRanking';

import { ExportSheet } from './ExportSheet';

export function ClassExportSheet({ classId, onClose }: { classId: string; onClose(): void }): ReactElement {
  const context = useAppContext();
  const navigation = useStackNavigation();
  const { t, language } = useLocale();
  const { count, testId } = useQuery(getClassReviewItems, classId);
  return (
    <ExportSheet
      reviewItemCount={count}
      onReview={() => testId && navigation.navigate('Review', { testId })}
      onExport={() => exportClassRanking(context, classId, language)}
      onClose={onClose}
    >
      <RowGroup>
        <RowContent
          icon="podium-outline"
          title={t('statistics.classRanking.title')}
          detail={t('statistics.classRanking.detail')}
        />
      </RowGroup>
    </ExportSheet>
  );
}
