import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ScoreDisc } from '@/components/ui/ScoreDisc';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import type { Candidate } from '@/services/results/candidates';
import type { ResultEdit } from '@/services/results/editResult';
import type { ResultDetails } from '@/services/results/resultDetails';
import { rankCandidates } from '@/services/review/rankCandidates';

import { IdentityPicture } from './IdentityPicture';
import { describeScore } from './resultText';
import { StudentSearch } from './StudentSearch';

interface AssignStudentSheetProps {
  details: ResultDetails;
  /** A student who already has a result. The sheet then opens at the question of which one counts. */
  initialConflict?: Candidate;
  onEdit(edit: ResultEdit): void;
  onClose(): void;
}

/** Picks the result's student and, when that student already has a result, asks which one counts. */
export function AssignStudentSheet({
  details,
  initialConflict,
  onEdit,
  onClose,
}: AssignStudentSheetProps): ReactElement {
  const { result, test, pictures } = details;
  const locale = useLocale();
  const { t } = locale;
  const candidates = useQuery(rankCandidates, test.id, result.rawNumber);
  const [conflict, setConflict] = useState(initialConflict);

  // Both steps share one action, so that a double tap on a student does not answer the question.
  const choose = useAction((candidate: Candidate, replacesExisting?: boolean) => {
    if (candidate.resultId !== null && replacesExisting === undefined) {
      setConflict(candidate);
      return;
    }
    onClose();
    const { studentId } = candidate;
    onEdit({ kind: 'student', resultId: result.id, studentId, replacesExisting: replacesExisting ?? true });
  });

  if (!conflict) {
    return (
      <BottomSheet title={t('results.chooseStudent')} onClose={onClose}>
        <IdentityPicture pictures={pictures} />
        <StudentSearch
          candidates={candidates.filter(({ studentId }) => studentId !== result.studentId)}
          classIds={test.classIds}
          onSelect={choose.run}
          onClose={onClose}
        />
      </BottomSheet>
    );
  }

  const sheets = [
    {
      title: t('results.conflict.thisSheet'),
      score: result.score?.scoreHundredths ?? null,
      isAssigned: true,
    },
    { title: t('results.conflict.existingSheet'), score: conflict.scoreHundredths, isAssigned: false },
  ];
  return (
    <BottomSheet title={t('results.conflict.title')} onClose={onClose}>
      <Text color="textSecondary">{t('results.conflict.message', { name: conflict.name })}</Text>
      {sheets.map(({ title, score, isAssigned }) => (
        <ListCard
          key={title}
          title={title}
          metadata={describeScore(locale, score)}
          leading={<ScoreDisc scoreHundredths={score} />}
          onPress={() => choose.run(conflict, isAssigned)}
        />
      ))}
      <Button label={t('results.conflict.back')} variant="plain" onPress={() => setConflict(undefined)} />
    </BottomSheet>
  );
}
