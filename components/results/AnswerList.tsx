import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListContent } from '@/components/ui/ListContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { listOptionLetters } from '@/services/results/answers';
import type { QuestionRow } from '@/services/results/questionRows';
import type { OptionCount } from '@/types/forms';

import { AnswerRow } from './AnswerRow';

/** As on the printed form, which makes the two easy to compare. */
const ROWS_PER_CARD = 5;

interface AnswerListProps {
  rows: QuestionRow[];
  optionCount: OptionCount;
  header: ReactNode;
  hint: string;
  footer?: ReactElement;
  onSelect(questionNumber: number, answer: string): void;
  onOpen(questionNumber: number): void;
}

/** The body of a Screen: header, then a row of option circles per question. */
export function AnswerList({
  rows,
  optionCount,
  header,
  hint,
  footer,
  onSelect,
  onOpen,
}: AnswerListProps): ReactElement {
  const { t } = useLocale();
  const letters = listOptionLetters(optionCount);
  const blocks = Array.from({ length: Math.ceil(rows.length / ROWS_PER_CARD) }, (_, index) =>
    rows.slice(index * ROWS_PER_CARD, (index + 1) * ROWS_PER_CARD),
  );
  return (
    <ListContent
      data={blocks}
      keyExtractor={([firstRow]) => String(firstRow.questionNumber)}
      renderItem={({ item: block }) => (
        <Card style={styles.card}>
          {block.map((row, index) => (
            <AnswerRow key={index} row={row} letters={letters} onSelect={onSelect} onOpen={onOpen} />
          ))}
        </Card>
      )}
      header={
        <>
          {header}
          <SectionHeader title={t('results.answers.title')} />
          <Text variant="metadata" color="textSecondary" style={styles.hint}>
            {hint}
          </Text>
        </>
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 6, overflow: 'hidden' },
  hint: { marginTop: -8 },
});
