import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import type { Group, TestDefinition } from '@/types/tests';

import { KEY_ROW_HEIGHT, KeyRow } from './KeyRow';

/** Each new target scrolls the grid: to questionNumber, which is highlighted, or else to the top. */
export interface KeyGridTarget {
  group: Group;
  questionNumber?: number;
}

interface KeyGridProps {
  definition: TestDefinition;
  target: KeyGridTarget;
  areMissingKeysMarked: boolean;
  header: ReactNode;
  onSelect(group: Group, questionNumber: number, letter: string): void;
  onOpenQuestion(questionNumber: number): void;
}

export function KeyGrid({
  definition,
  target,
  areMissingKeysMarked,
  header,
  onSelect,
  onOpenQuestion,
}: KeyGridProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [rowsOffset, setRowsOffset] = useState<number | null>(null);
  const entries = definition.keys[target.group]?.slice(0, definition.usedQuestionCount) ?? [];

  useEffect(() => {
    if (rowsOffset === null) return;
    // The row before the target stays in view.
    const y = target.questionNumber ? rowsOffset + (target.questionNumber - 2) * KEY_ROW_HEIGHT : 0;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: y > 0 && !isMotionReduced });
  }, [target, rowsOffset, isMotionReduced]);

  return (
    <ScrollView ref={scrollViewRef}>
      {header}
      <View
        onLayout={(event) => setRowsOffset(event.nativeEvent.layout.y)}
        style={[styles.rows, { borderColor: colors.border }]}
      >
        {entries.map((entry, index) => (
          <KeyRow
            key={index}
            group={target.group}
            questionNumber={index + 1}
            optionCount={definition.optionCount}
            entry={entry}
            isMissing={areMissingKeysMarked && entry === ''}
            isHighlighted={index + 1 === target.questionNumber}
            onSelect={onSelect}
            onOpen={onOpenQuestion}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { borderTopWidth: 1, marginBottom: 12 },
});
