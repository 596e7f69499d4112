import { create } from 'zustand';

interface PositionState {
  positionMs: number;
  /** The highlighted line, or -1 before the first. */
  lineIndex: number;
  /** How many of the highlighted line's tokens have started. */
  sungTokenCount: number;
}

/** Separate from the playback store, because it changes ten times a second. */
export const usePositionStore = create<PositionState>(() => ({
  positionMs: 0,
  lineIndex: -1,
  sungTokenCount: 0,
}));
