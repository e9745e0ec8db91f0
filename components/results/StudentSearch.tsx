import { type ReactElement, useMemo, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { RankedCandidate } from '@/services/review/rankCandidates';
import { listClasses } from '@/services/roster/classes';
import { createStudentSearch } from '@/services/roster/searchStudents';

import { CandidateRow } from './CandidateRow';

/** A BottomSheet is not virtualised. One class fits. */
const MAX_ROW_COUNT = 40;

interface StudentSearchProps {
  candidates: RankedCandidate[];
  /** The classes to which a missing student can be added. */
  classIds: string[];
  onSelect(candidate: RankedCandidate): void;
  /** Closes the BottomSheet around it before another screen opens. */
  onClose(): void;
}

export function StudentSearch({ candidates, classIds, onSelect, onClose }: StudentSearchProps): ReactElement {
  const navigation = useStackNavigation();
  const { t, compareNames } = useLocale();
  const [query, setQuery] = useState('');
  const searchCandidates = useMemo(() => createStudentSearch(candidates), [candidates]);
  const matches = searchCandidates(query);
  const classes = useQuery(listClasses)
    .filter(({ id }) => classIds.includes(id))
    .sort((first, second) => compareNames(first.name, second.name));

  function addStudent(classId: string): void {
    onClose();
    navigation.navigate('StudentEdit', { classId });
  }

  return (
    <>
      <SearchField placeholder={t('results.picker.search')} value={query} onChangeText={setQuery} />
      {matches.length > 0 ? (
        <RowGroup>
          {matches.slice(0, MAX_ROW_COUNT).map((candidate) => (
            <CandidateRow key={candidate.studentId} candidate={candidate} onSelect={onSelect} />
          ))}
        </RowGroup>
      ) : (
        <Text color="textSecondary" isCentered>
          {t(candidates.length > 0 ? 'results.picker.noMatch' : 'results.picker.noStudents')}
        </Text>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="metadata" color="textSecondary" isCentered>
          {t('results.picker.moreCount', { count: matches.length - MAX_ROW_COUNT })}
        </Text>
      )}
      <RowGroup title={t('results.picker.notListed')}>
        {classes.map(({ id, name }) => (
          <ActionRow
            key={id}
            icon="person-add-outline"
            title={t('results.picker.addStudent', { className: name })}
            onPress={() => addStudent(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
