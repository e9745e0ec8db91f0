import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { getQuestionRegion } from '@/services/forms/regions';
import { getTemplate, getTemplateId } from '@/services/forms/templates';
import { findPictureKey } from '@/services/results/resultDetails';
import type { ResultPicture } from '@/types/results';
import type { Test } from '@/types/tests';

import { StoredPicture } from './StoredPicture';

interface QuestionPictureProps {
  test: Test;
  pictures: ResultPicture[];
  questionNumber: number;
  missingMessage?: string;
}

export function QuestionPicture({
  test,
  pictures,
  questionNumber,
  missingMessage,
}: QuestionPictureProps): ReactElement {
  const { t } = useLocale();
  const template = getTemplate(getTemplateId(test.questionCount, test.optionCount));
  return (
    <StoredPicture
      pictureKey={findPictureKey(pictures, 'question', questionNumber)}
      regionMm={getQuestionRegion(template, questionNumber)}
      label={t('results.answers.picture', { number: questionNumber })}
      missingMessage={missingMessage}
    />
  );
}
