import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/hooks/useLocale';
import type { TestStatistics } from '@/types/statistics';

export function HeadlineTiles({
  statistics: { ranking, summary },
}: {
  statistics: TestStatistics;
}): ReactElement {
  const { t, formatScore } = useLocale();
  return (
    <Row isStretched>
      <StatTile
        value={`${ranking.scannedCount}/${ranking.enrolledCount}`}
        label={t('statistics.summary.scanned')}
      />
      <StatTile
        value={summary ? formatScore(summary.meanHundredths) : '–'}
        label={t('statistics.summary.mean')}
      />
      <StatTile
        value={summary ? formatScore(summary.highestHundredths) : '–'}
        label={t('statistics.summary.highest')}
      />
    </Row>
  );
}
