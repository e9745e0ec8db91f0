import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ScoreDisc } from '@/components/ui/ScoreDisc';
import { useLocale } from '@/hooks/useLocale';
import { scoreWithGroup } from '@/services/grading/gradeSheet';
import type { ScanResult } from '@/types/results';
import type { Group, Test } from '@/types/tests';

import { describeCounts } from './resultText';

interface GroupChoicesProps {
  test: Test;
  result: ScanResult;
  onSelect(group: Group): void;
}

/** Each group of the test, with the sheet's score under its key. */
export function GroupChoices({ test, result, onSelect }: GroupChoicesProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      {test.groups.map((group) => {
        const score = scoreWithGroup(test, result.answers, group);
        return (
          <ListCard
            key={group}
            title={t('common.group', { group })}
            metadata={describeCounts(locale, score)}
            leading={<ScoreDisc scoreHundredths={score.scoreHundredths} />}
            onPress={() => onSelect(group)}
          >
            {group === result.group && <Badge label={t('results.counted')} tone="primary" icon="checkmark" />}
          </ListCard>
        );
      })}
    </>
  );
}
