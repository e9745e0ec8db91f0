import type { ReactElement } from 'react';

import { describeIdentity } from '@/components/results/resultText';
import { ListCard } from '@/components/ui/ListCard';
import { ScoreDisc } from '@/components/ui/ScoreDisc';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { ResultDetails } from '@/services/results/resultDetails';

/** Names the sheet under review, and opens its result. */
export function SheetLink({ details }: { details: ResultDetails }): ReactElement {
  const navigation = useStackNavigation();
  const locale = useLocale();
  const { result, student } = details;
  return (
    <ListCard
      title={student?.name ?? locale.t('common.unknownStudent')}
      metadata={describeIdentity(locale, details)}
      leading={<ScoreDisc scoreHundredths={result.score?.scoreHundredths ?? null} />}
      onPress={() => navigation.push('ResultDetail', { resultId: result.id })}
    />
  );
}
