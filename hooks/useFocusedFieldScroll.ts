import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

// Leaves room for the hint or error under the field.
const FIELD_BOTTOM_MARGIN = 40;

/** An input calls it with its view on focus, and with null on blur, which precedes the next focus. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

interface FocusedFieldScroll {
  setFocusedField(field: View | null): void;
  /** For the ScrollView's onLayout, which fires when the keyboard shortens it. */
  revealFocusedField(): void;
  /** For the ScrollView's onScroll. */
  trackScrollOffset(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Keeps the focused field above the keyboard and the pinned footer, which iOS does not do for a resized ScrollView. */
export function useFocusedFieldScroll(scrollViewRef: RefObject<ScrollView | null>): FocusedFieldScroll {
  const fieldRef = useRef<View | null>(null);
  const scrollOffsetRef = useRef(0);

  const revealFocusedField = useCallback(() => {
    const scrollView = scrollViewRef.current;
    fieldRef.current?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
      scrollView
        ?.getNativeScrollRef()
        ?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) => {
          const overlap = fieldY + fieldHeight + FIELD_BOTTOM_MARGIN - (viewportY + viewportHeight);
          if (overlap > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + overlap, animated: false });
        });
    });
  }, [scrollViewRef]);

  const setFocusedField = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return {
    setFocusedField,
    revealFocusedField,
    trackScrollOffset(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
