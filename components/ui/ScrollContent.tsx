import { type ReactElement, type RefObject, useContext, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { FocusedFieldContext, useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';

import { ContentBottomPaddingContext } from './Screen';

interface ScrollContentProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: RefObject<ScrollView | null>;
}

/** The scrolling body of a Screen, with gutters and a gap between its children. */
export function ScrollContent({ ref, contentContainerStyle, ...props }: ScrollContentProps): ReactElement {
  const paddingBottom = useContext(ContentBottomPaddingContext);
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? ownRef;
  const { setFocusedField, revealFocusedField, trackScrollOffset } = useFocusedFieldScroll(scrollViewRef);
  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={revealFocusedField}
        onScroll={trackScrollOffset}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...props}
      />
    </FocusedFieldContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.medium, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card },
});
