import { type ReactElement, useState } from 'react';

import { AssignStudentSheet } from '@/components/results/AssignStudentSheet';
import { CandidateRow } from '@/components/results/CandidateRow';
import { DeleteResultDialog } from '@/components/results/DeleteResultDialog';
import { IdentityPicture } from '@/components/results/IdentityPicture';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import type { Candidate } from '@/services/results/candidates';
import { findRescanCandidate } from '@/services/review/findRescanCandidate';
import { rankCandidates } from '@/services/review/rankCandidates';

import { ItemHeading } from './ItemHeading';
import type { ItemProps } from './itemProps';
import { SheetLink } from './SheetLink';

const SUGGESTION_COUNT = 3;

type Overlay = { kind: 'student'; conflict?: Candidate } | { kind: 'delete' };

export function StudentItem({ details, onResolve }: ItemProps): ReactElement {
  const { t } = useLocale();
  const { result, pictures } = details;
  const rescanCandidate = useQuery(findRescanCandidate, result.testId, result.rawNumber, result.answers);
  const suggestions = useQuery(rankCandidates, result.testId, result.rawNumber)
    .filter(({ studentId }) => studentId !== rescanCandidate?.studentId)
    .slice(0, SUGGESTION_COUNT);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function selectSuggestion(candidate: Candidate): void {
    if (candidate.resultId !== null) setOverlay({ kind: 'student', conflict: candidate });
    else
      onResolve({
        kind: 'student',
        resultId: result.id,
        studentId: candidate.studentId,
        replacesExisting: true,
      });
  }

  return (
    <>
      <SheetLink details={details} />
      <ItemHeading title={t('review.student.title')} />
      <IdentityPicture pictures={pictures} missingMessage={t('review.student.noPicture')} />
      {rescanCandidate && (
        <RowGroup title={t('review.student.sameAnswers')}>
          <CandidateRow candidate={rescanCandidate} onSelect={selectSuggestion} />
        </RowGroup>
      )}
      {suggestions.length > 0 && (
        <RowGroup title={rescanCandidate ? t('review.student.otherStudents') : undefined}>
          {suggestions.map((candidate) => (
            <CandidateRow key={candidate.studentId} candidate={candidate} onSelect={selectSuggestion} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <ActionRow
          icon="search-outline"
          title={t('review.student.search')}
          onPress={() => setOverlay({ kind: 'student' })}
        />
        <ActionRow
          icon="trash-outline"
          title={t('review.student.discard')}
          isDestructive
          onPress={() => setOverlay({ kind: 'delete' })}
        />
      </RowGroup>
      {overlay?.kind === 'student' && (
        <AssignStudentSheet
          details={details}
          initialConflict={overlay.conflict}
          onEdit={onResolve}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'delete' && (
        <DeleteResultDialog details={details} onEdit={onResolve} onClose={closeOverlay} />
      )}
    </>
  );
}
