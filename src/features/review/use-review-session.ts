import { useRef, useState } from 'react';

import type { ReviewSchedule, VocabEntry } from '@/features/sync/engine/sync-types';
import { syncEngine, useSyncStore } from '@/features/sync/sync-store';
import { writeSchedule } from '@/features/sync/vocab-actions';

import { isEntryDue, type ReviewQueue } from './review-queue';
import { applyGrade, type Grade } from './schedule';

/** A snapshot, so that a sync, or another card falling due, does not replace the card that is being read. */
export interface ReviewCard {
  entry: VocabEntry;
  /** The queue's dueCount when the card was drawn, which includes this card. */
  dueCount: number;
  isRevealed: boolean;
}

interface SessionState {
  card: ReviewCard | null;
  gradedCards: ReviewCard[];
  isSaving: boolean;
}

export interface ReviewSession {
  card: ReviewCard | null;
  gradedCount: number;
  revealCard: () => void;
  gradeCard: (grade: Grade) => void;
  undoGrade: () => void;
}

function drawCard({ nextEntry, dueCount }: ReviewQueue): ReviewCard | null {
  return nextEntry ? { entry: nextEntry, dueCount, isRevealed: false } : null;
}

export function useReviewSession(queue: ReviewQueue & { now: Date }): ReviewSession {
  const [state, setState] = useState<SessionState>({
    card: drawCard(queue),
    gradedCards: [],
    isSaving: false,
  });
  const { card, gradedCards, isSaving } = state;
  // Two presses can arrive before a render, and both would read the same state.
  const savedStateRef = useRef<SessionState | null>(null);

  // Another device can delete or grade the card while it is shown.
  const storedEntry = useSyncStore(({ entriesByWordId }) => entriesByWordId.get(card?.entry.wordId ?? ''));
  const isCardDue = storedEntry !== undefined && isEntryDue(storedEntry, queue.now);
  if (!isSaving && !isCardDue && (card || queue.nextEntry)) setState({ ...state, card: drawCard(queue) });

  async function saveSchedule(
    wordId: string,
    schedule: ReviewSchedule,
    nextState: SessionState,
  ): Promise<void> {
    if (isSaving || savedStateRef.current === state) return;
    savedStateRef.current = state;
    setState({ ...state, isSaving: true });
    const isSaved = await writeSchedule(wordId, schedule);
    setState(isSaved ? nextState : { ...state });
  }

  function revealCard(): void {
    if (card && !card.isRevealed) setState({ ...state, card: { ...card, isRevealed: true } });
  }

  function gradeCard(grade: Grade): void {
    if (!card?.isRevealed) return;
    const schedule = applyGrade(card.entry, grade, syncEngine.getServerTime());
    const nextState = { card: null, gradedCards: [...gradedCards, card], isSaving: false };
    void saveSchedule(card.entry.wordId, schedule, nextState);
  }

  function undoGrade(): void {
    const lastCard = gradedCards.at(-1);
    if (!lastCard) return;
    const nextState = { card: lastCard, gradedCards: gradedCards.slice(0, -1), isSaving: false };
    void saveSchedule(lastCard.entry.wordId, lastCard.entry, nextState);
  }

  return { card, gradedCount: gradedCards.length, revealCard, gradeCard, undoGrade };
}
