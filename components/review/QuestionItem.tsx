import type { ReactElement } from 'react';

import { AnswerChoices } from '@/components/results/AnswerChoices';
import { QuestionPicture } from '@/components/results/QuestionPicture';
import { useLocale } from '@/hooks/useLocale';
import { describeAnswer } from '@/services/results/describeEdit';

import { ItemHeading } from './ItemHeading';
import type { ItemProps } from './itemProps';
import { SheetLink } from './SheetLink';

/** The key is not shown, so that it does not sway the teacher's reading of the mark. */
export function QuestionItem({
  details,
  questionNumber,
  onResolve,
}: ItemProps & { questionNumber: number }): ReactElement {
  const { t } = useLocale();
  const { result, test, pictures } = details;
  const readAnswer = result.answers[questionNumber - 1];
  return (
    <>
      <SheetLink details={details} />
      <ItemHeading
        title={t('review.question.title', { number: questionNumber })}
        message={t('review.question.message', { answer: describeAnswer(t, readAnswer) })}
      />
      <QuestionPicture
        test={test}
        pictures={pictures}
        questionNumber={questionNumber}
        missingMessage={t('review.question.noPicture')}
      />
      <AnswerChoices
        questionNumber={questionNumber}
        optionCount={test.optionCount}
        answer={readAnswer}
        onSelect={(answer) => onResolve({ kind: 'answer', resultId: result.id, questionNumber, answer })}
      />
    </>
  );
}
