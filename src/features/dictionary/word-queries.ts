import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { isServerUnavailable } from '@/lib/api/api-error';
import { callApi } from '@/lib/api/client';
import type { Word } from '@/lib/api/types';
import { fetchWithOfflineCache, readCachedQuery } from '@/lib/offline-query';

async function fetchSongWords(id: string): Promise<Word[]> {
  const { words } = await callApi((api) => api.GET('/songs/{id}/words', { params: { path: { id } } }));
  return words;
}

function createSongWordsQuery(songId: string | null): UseQueryOptions<Word[]> {
  return {
    queryKey: ['song-words', songId],
    queryFn:
      songId === null
        ? skipToken
        : ({ queryKey }) => fetchWithOfflineCache(queryKey, () => fetchSongWords(songId)),
  };
}

/** Every word of a song. Sends no request while songId is null. */
export function useSongWords(songId: string | null): UseQueryResult<Word[]> {
  return useQuery(createSongWordsQuery(songId));
}

async function fetchWord(id: string, songId: string | null): Promise<Word> {
  try {
    return await fetchWithOfflineCache(['word', id], () =>
      callApi((api) => api.GET('/words/{id}', { params: { path: { id } } })),
    );
  } catch (error) {
    if (songId === null || !isServerUnavailable(error)) throw error;
    const songWords = await readCachedQuery<Word[]>(createSongWordsQuery(songId).queryKey);
    const word = songWords?.find((songWord) => songWord.id === id);
    if (!word) throw error;
    return word;
  }
}

interface WordResult {
  word: Word | undefined;
  error: unknown;
  refetch: () => void;
}

/** Takes the word from the words already loaded for songId, and requests it only when they lack it. */
export function useWord(wordId: string | null, songId: string | null): WordResult {
  const songWords = useQuery({ ...createSongWordsQuery(songId), enabled: false });
  const songWord = songWords.data?.find((word) => word.id === wordId);
  const { data, error, refetch } = useQuery({
    queryKey: ['word', wordId],
    queryFn: wordId === null ? skipToken : () => fetchWord(wordId, songId),
    enabled: !songWord && !songWords.isFetching,
  });

  return { word: songWord ?? data, error, refetch: () => void refetch() };
}
