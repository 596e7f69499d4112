import { queryClient } from '@/lib/query-client';

export const EDITOR_LIST_KEY = 'editor-list';

const CATALOGUE_QUERY_KEYS = ['song-list', 'song', 'song-lines', 'song-words', 'word', 'song-requests'];

export function invalidateEditorLists(): void {
  void queryClient.invalidateQueries({ queryKey: [EDITOR_LIST_KEY] });
}

/** Makes the learner screens on this phone show a change to the published catalogue. */
export function invalidateCatalogue(): void {
  for (const key of CATALOGUE_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey: [key] });
}
