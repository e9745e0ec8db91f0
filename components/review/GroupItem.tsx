import type { ReactElement } from 'react';

import { GroupChoices } from '@/components/results/GroupChoices';
import { useLocale } from '@/hooks/useLocale';

import { ItemHeading } from './ItemHeading';
import type { ItemProps } from './itemProps';
import { SheetLink } from './SheetLink';

export function GroupItem({ details, onResolve }: ItemProps): ReactElement {
  const { t } = useLocale();
  const { result, test } = details;
  const { group: markedGroup, suggestedGroup } = result;
  return (
    <>
      <SheetLink details={details} />
      {suggestedGroup ? (
        <ItemHeading
          title={t('results.notice.groupSuggestedTitle', { group: suggestedGroup })}
          message={t('review.group.suggested', { markedGroup, group: suggestedGroup })}
        />
      ) : (
        <ItemHeading title={t('review.group.missingTitle')} message={t('review.group.missing')} />
      )}
      <GroupChoices
        test={test}
        result={result}
        onSelect={(group) => onResolve({ kind: 'group', resultId: result.id, group })}
      />
    </>
  );
}
