import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disc } from '@/components/ui/Disc';
import type { IconName } from '@/components/ui/Icon';
import { type BubbleAppearance, OptionBubble } from '@/components/ui/OptionBubble';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BLANK_ANSWER, CANCELLED_KEY, MULTIPLE_ANSWER } from '@/constants/answers';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING, type Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { describeAnswer } from '@/services/results/describeEdit';
import type { QuestionRow } from '@/services/results/questionRows';

const INDICATORS = {
  correct: { icon: 'checkmark-sharp', tone: 'success' },
  wrong: { icon: 'close-sharp', tone: 'danger' },
  blank: { icon: 'remove-sharp', tone: 'neutral' },
  uncertain: { icon: 'flag', tone: 'warning' },
  unscored: { icon: 'ellipsis-horizontal', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface AnswerRowProps {
  row: QuestionRow;
  letters: string[];
  onSelect(questionNumber: number, answer: string): void;
  onOpen(questionNumber: number): void;
}

function getAppearance({ answer, keyEntry, outcome }: QuestionRow, letter: string): BubbleAppearance {
  if (letter !== answer) return keyEntry?.includes(letter) ? 'expected' : 'empty';
  if (outcome === null) return 'marked';
  return outcome === 'correct' ? 'selected' : 'wrong';
}

/** Returns what the bubbles cannot show. */
function listNotes(t: TFunction, { answer, keyEntry, isUncertain }: QuestionRow): string[] {
  const notes: string[] = [];
  if (isUncertain) notes.push(t('results.answers.uncertain'));
  if (answer === MULTIPLE_ANSWER) notes.push(t('results.answers.multiple'));
  if (keyEntry === CANCELLED_KEY) notes.push(t('results.answers.cancelled'));
  return notes;
}

function describeRow(t: TFunction, { questionNumber, answer, keyEntry, outcome }: QuestionRow): string {
  const parts = [describeAnswer(t, answer)];
  if (outcome && outcome !== 'blank') parts.push(t(`common.${outcome}`));
  if (keyEntry && keyEntry !== CANCELLED_KEY) {
    parts.push(t('results.answers.key', { letters: Array.from(keyEntry).join(' ') }));
  }
  return t('results.answers.row', { number: questionNumber, summary: parts.join(', ') });
}

export function AnswerRow({ row, letters, onSelect, onOpen }: AnswerRowProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { questionNumber, answer, outcome, isUncertain } = row;
  const notes = listNotes(t, row);
  // A tap on the marked option confirms an uncertain answer, and clears any other.
  const selectLetter = (letter: string): void =>
    onSelect(questionNumber, letter === answer && !isUncertain ? BLANK_ANSWER : letter);

  return (
    <View style={[styles.container, isUncertain && { backgroundColor: colors.middleTint }]}>
      <View style={styles.row}>
        <Touchable
          aria-label={describeRow(t, row)}
          onPress={() => onOpen(questionNumber)}
          style={styles.question}
        >
          <Text
            variant="label"
            color={isUncertain ? 'middle' : 'textSecondary'}
            isTabular
            isCentered
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
            style={styles.number}
          >
            {questionNumber}
          </Text>
          <Disc {...INDICATORS[isUncertain ? 'uncertain' : (outcome ?? 'unscored')]} size={26} />
        </Touchable>
        {letters.map((letter) => (
          <OptionBubble
            key={letter}
            letter={letter}
            appearance={getAppearance(row, letter)}
            isSelected={letter === answer}
            accessibilityLabel={t('results.answers.option', { number: questionNumber, letter })}
            onPress={() => selectLetter(letter)}
          />
        ))}
      </View>
      {notes.length > 0 && (
        <Text variant="caption" color={isUncertain ? 'middle' : 'textSecondary'} style={styles.notes}>
          {notes.join(' · ')}
        </Text>
      )}
    </View>
  );
}

// The question button and five options take 276 of the 278 points inside a card on a 320-point screen.
const styles = StyleSheet.create({
  container: { paddingVertical: 2, paddingRight: 2 },
  row: { flexDirection: 'row' },
  question: {
    minWidth: 56,
    flexGrow: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  number: { minWidth: 24 },
  notes: { paddingHorizontal: SPACING.medium, paddingBottom: 4, textAlign: 'right' },
});
