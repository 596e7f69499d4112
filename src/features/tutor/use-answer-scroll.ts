import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Leaves room for the last line of the question above its answer. */
const QUESTION_CLEARANCE = 56;

interface AnswerScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Keeps the newest answer in view when the keyboard or a banner resizes the list. */
  onScrollViewLayout: () => void;
  /** `messageId` is null for the placeholder of a pending answer. */
  onNewestAnswerLayout: (event: LayoutChangeEvent, messageId: string | null) => void;
}

/** Scrolls to the start of the newest answer, because the end of the list would hide a long answer's first lines. */
export function useAnswerScroll(): AnswerScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const answerRef = useRef<{ messageId: string | null; y: number }>(null);

  function scrollToAnswer(animated: boolean): void {
    if (!answerRef.current) return;
    // The ScrollView clamps an offset past its end.
    scrollViewRef.current?.scrollTo({ y: Math.max(0, answerRef.current.y - QUESTION_CLEARANCE), animated });
  }

  return {
    scrollViewRef,
    onScrollViewLayout: () => scrollToAnswer(false),
    onNewestAnswerLayout: (event, messageId) => {
      const previousAnswer = answerRef.current;
      answerRef.current = { messageId, y: event.nativeEvent.layout.y };
      // An earlier page moves the same answer too, and must not scroll the list.
      const isMoved = messageId !== null && messageId === previousAnswer?.messageId;
      if (!isMoved) scrollToAnswer(previousAnswer !== null);
    },
  };
}
