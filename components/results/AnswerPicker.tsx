import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { useLocale } from '@/hooks/useLocale';
import type { QuestionRow } from '@/services/results/questionRows';
import type { OptionCount } from '@/types/forms';

import { AnswerChoices } from './AnswerChoices';

interface AnswerPickerProps {
  row: QuestionRow;
  optionCount: OptionCount;
  /** Shown above the choices. */
  children?: ReactNode;
  onSelect(questionNumber: number, answer: string): void;
  onClose(): void;
}

/** Sets one question to an option, to blank or to several marks. */
export function AnswerPicker({
  row,
  optionCount,
  children,
  onSelect,
  onClose,
}: AnswerPickerProps): ReactElement {
  const { t } = useLocale();
  return (
    <BottomSheet title={t('common.question', { number: row.questionNumber })} onClose={onClose}>
      {children}
      <AnswerChoices
        questionNumber={row.questionNumber}
        optionCount={optionCount}
        answer={row.answer}
        onSelect={(answer) => {
          onClose();
          onSelect(row.questionNumber, answer);
        }}
      />
    </BottomSheet>
  );
}
