import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/hooks/useLocale';

import { HeadlineTiles } from './HeadlineTiles';
import type { PanelProps } from './panelProps';
import { ReliabilityCard } from './ReliabilityCard';
import { ScoreHistogram } from './ScoreHistogram';

export function SummaryPanel({ statistics, header }: PanelProps): ReactElement {
  const { t, formatScore } = useLocale();
  const { summary, groups } = statistics;
  return (
    <ScrollContent>
      {header}
      {summary ? (
        <>
          <HeadlineTiles statistics={statistics} />
          <Row isStretched>
            <StatTile
              value={formatScore(summary.standardDeviationHundredths)}
              label={t('statistics.summary.standardDeviation')}
            />
            <StatTile value={formatScore(summary.medianHundredths)} label={t('statistics.summary.median')} />
            <StatTile value={formatScore(summary.lowestHundredths)} label={t('statistics.summary.lowest')} />
          </Row>
          <ScoreHistogram bins={summary.histogram} />
          <ReliabilityCard groups={groups} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={t('statistics.noScores.title')}
          message={t('statistics.noScores.message')}
        />
      )}
    </ScrollContent>
  );
}
