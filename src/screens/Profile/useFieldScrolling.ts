import { type RefObject, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Keeps the focused field, with its label and error, in the area that the keyboard leaves. */
export function useFieldScrolling(scrollView: RefObject<ScrollView | null>) {
  const focusedFieldY = useRef<number | null>(null);

  function scrollToFocusedField() {
    if (focusedFieldY.current === null) return;
    scrollView.current?.scrollTo({ y: focusedFieldY.current - spacing.sm });
  }

  return {
    /** Call when the scroll view's height changes: the keyboard opens after the focus event. */
    scrollToFocusedField,
    /** `fieldY` is the field's offset in the scrolling content. */
    setFocusedField: (fieldY: number) => {
      focusedFieldY.current = fieldY;
      scrollToFocusedField();
    },
  };
}
