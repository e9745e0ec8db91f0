import { type ReactElement, type Ref, useContext } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ContentBottomPaddingContext } from './Screen';

/** The scrolling body of a Screen, with gutters and a gap between its children. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const paddingBottom = useContext(ContentBottomPaddingContext);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.medium, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card },
});
