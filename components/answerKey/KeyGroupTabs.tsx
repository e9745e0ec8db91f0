import type { ReactElement } from 'react';

import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useLocale } from '@/hooks/useLocale';
import type { KeyPosition } from '@/services/tests/testRules';
import type { Group, TestDetails } from '@/types/tests';

interface KeyGroupTabsProps {
  definition: TestDetails;
  missingKeys: KeyPosition[];
  selectedGroup: Group;
  onSelect(group: Group): void;
}

export function KeyGroupTabs({
  definition,
  missingKeys,
  selectedGroup,
  onSelect,
}: KeyGroupTabsProps): ReactElement {
  const { t } = useLocale();
  const total = definition.usedQuestionCount;
  const tabs = definition.groups.map((group) => {
    const entered = total - missingKeys.filter((position) => position.group === group).length;
    return {
      value: group,
      label: t('common.group', { group }),
      detail:
        entered === total ? t('answerKey.groupComplete') : t('answerKey.groupProgress', { entered, total }),
    };
  });
  return <UnderlinedTabs tabs={tabs} selectedValue={selectedGroup} onSelect={onSelect} />;
}
