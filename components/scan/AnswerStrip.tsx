import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { BLANK_ANSWER } from '@/constants/answers';
import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { SummaryAnswer } from '@/types/scan';

const MAX_COLUMN_COUNT = 20;

const OUTCOME_TONES: Record<SummaryAnswer['outcome'], Tone> = {
  correct: 'success',
  wrong: 'danger',
  blank: 'neutral',
  uncertain: 'warning',
  unscored: 'neutral',
};

function splitIntoRows(answers: SummaryAnswer[]): SummaryAnswer[][] {
  const rowCount = Math.ceil(answers.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(answers.length / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    answers.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Every answer at a glance. Besides its colour, a wrong answer has a bar under it and an uncertain one a frame. */
export function AnswerStrip({ answers }: { answers: SummaryAnswer[] }): ReactElement {
  const { colors } = useTheme();
  const rows = splitIntoRows(answers);
  const cellWidth = `${100 / Math.max(rows[0].length, 10)}%` as const;
  return (
    <View aria-hidden style={styles.strip}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ answer, outcome }, columnIndex) => {
            const { foreground, background } = TONES[OUTCOME_TONES[outcome]];
            return (
              <View
                key={columnIndex}
                style={[
                  styles.cell,
                  { width: cellWidth, backgroundColor: colors[background], borderColor: colors[foreground] },
                  outcome === 'wrong' && styles.wrong,
                  outcome === 'uncertain' && styles.uncertain,
                ]}
              >
                <Text variant="caption" color={foreground} maxFontSizeMultiplier={1}>
                  {answer === BLANK_ANSWER ? '–' : answer}
                </Text>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  row: { flexDirection: 'row', gap: 2 },
  cell: { flexShrink: 1, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  wrong: { paddingTop: 2, borderBottomWidth: 2 },
  uncertain: { borderWidth: 1.5 },
});
