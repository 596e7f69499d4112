import type { Schemas } from '@/lib/api/types';

export type Draft = Schemas['Draft'];
export type DraftLine = Schemas['DraftLine'];
export type EditorToken = Schemas['EditorToken'];
export type DraftDetails = Pick<Draft, 'title' | 'titleHanzi' | 'artist' | 'genre' | 'credit'>;

/** The part of a draft that is edited on the phone and saved as a whole. */
export interface DraftContent {
  details: DraftDetails;
  lines: DraftLine[];
}

export function toDraftContent({ title, titleHanzi, artist, genre, credit, lines }: Draft): DraftContent {
  return { details: { title, titleHanzi, artist, genre, credit }, lines };
}
