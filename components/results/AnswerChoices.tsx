import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { BLANK_ANSWER, MULTIPLE_ANSWER } from '@/constants/answers';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { listOptionLetters } from '@/services/results/answers';
import { describeAnswer } from '@/services/results/describeEdit';
import type { OptionCount } from '@/types/forms';

interface AnswerChoicesProps {
  questionNumber: number;
  optionCount: OptionCount;
  answer: string;
  onSelect(answer: string): void;
}

/** Every answer that a question can hold, one tap each. */
export function AnswerChoices({
  questionNumber,
  optionCount,
  answer,
  onSelect,
}: AnswerChoicesProps): ReactElement {
  const { t } = useLocale();
  const tileRows = [listOptionLetters(optionCount), [BLANK_ANSWER, MULTIPLE_ANSWER]];
  return (
    <View style={styles.choices}>
      {tileRows.map((values) => (
        <ChoiceTiles
          key={values[0]}
          label={t('common.question', { number: questionNumber })}
          choices={values.map((value) => ({ value, label: describeAnswer(t, value) }))}
          selectedValue={answer}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.small },
});
