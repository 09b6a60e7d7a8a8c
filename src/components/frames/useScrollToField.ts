import {createContext, useCallback, useRef} from 'react';
import type {ScrollView, View} from 'react-native';

/** Leaves the title of the field's card in view. */
const TOP_MARGIN = 72;

/** Scrolls the enclosing screen to a field. Null where nothing scrolls, and in dialogs. */
export const ScrollToFieldContext = createContext<
  ((field: View) => void) | null
>(null);

export function useScrollToField() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isScheduled = useRef(false);

  // When several fields become invalid in one render, the first of them wins.
  const scrollToField = useCallback((field: View) => {
    if (isScheduled.current) {
      return;
    }
    isScheduled.current = true;
    requestAnimationFrame(() => {
      isScheduled.current = false;
      if (contentRef.current) {
        field.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({y: Math.max(0, top - TOP_MARGIN)}),
        );
      }
    });
  }, []);

  return {scrollRef, contentRef, scrollToField};
}
