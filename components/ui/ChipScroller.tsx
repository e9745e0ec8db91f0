import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

/** One line of chips that scrolls sideways across the screen's gutters. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
