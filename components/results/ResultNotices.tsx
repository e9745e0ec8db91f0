import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getOpenQuestions } from '@/services/grading/gradeSheet';
import type { ResultEdit } from '@/services/results/editResult';
import type { ResultDetails } from '@/services/results/resultDetails';

interface ResultNoticesProps {
  details: ResultDetails;
  onChangeStudent(): void;
  onChangeGroup(): void;
  onOpenQuestion(questionNumber: number): void;
  onEdit(edit: ResultEdit): void;
}

/** The result's flags, each leading to its remedy. */
export function ResultNotices({
  details: { result, test, otherResults },
  onChangeStudent,
  onChangeGroup,
  onOpenQuestion,
  onEdit,
}: ResultNoticesProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const { id: resultId, studentId, status } = result;
  const openQuestions = getOpenQuestions(test, result);
  const hasRival = status === 'active' && otherResults.some((other) => other.status === 'disputed');

  return (
    <>
      {status === 'superseded' && (
        <Notice
          icon="copy-outline"
          title={t('results.notice.supersededTitle')}
          message={t('results.notice.superseded')}
        />
      )}
      {status === 'disputed' && studentId !== null && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title={t('results.notice.disputedTitle')}
          message={t('results.notice.disputed')}
          action={{
            label: t('results.notice.useThisSheet'),
            onPress: () => onEdit({ kind: 'student', resultId, studentId, replacesExisting: true }),
          }}
        />
      )}
      {hasRival && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title={t('results.notice.rivalTitle')}
          message={t('results.notice.rival')}
          action={{ onPress: () => navigation.navigate('Review', { testId: test.id }, { pop: true }) }}
        />
      )}
      {studentId === null && (
        <Notice
          tone="warning"
          icon="person-outline"
          title={t('common.unknownStudent')}
          message={t('results.notice.unknownStudent', { number: result.rawNumber })}
          action={{ label: t('results.chooseStudent'), onPress: onChangeStudent }}
        />
      )}
      {result.group === null && (
        <Notice
          tone="warning"
          icon="albums-outline"
          title={t('common.groupMissing')}
          message={t('results.notice.groupMissing')}
          action={{ label: t('results.chooseGroup'), onPress: onChangeGroup }}
        />
      )}
      {result.suggestedGroup !== null && (
        <Notice
          tone="warning"
          icon="albums-outline"
          title={t('results.notice.groupSuggestedTitle', { group: result.suggestedGroup })}
          message={t('results.notice.groupSuggested')}
          action={{ onPress: onChangeGroup }}
        />
      )}
      {openQuestions.length > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title={t('results.notice.uncertainTitle', {
            count: openQuestions.length,
            questionNumbers: openQuestions.join(', '),
          })}
          message={t('results.notice.uncertain')}
          action={{ onPress: () => onOpenQuestion(openQuestions[0]) }}
        />
      )}
    </>
  );
}
