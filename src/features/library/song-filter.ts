import type { Schemas, Song } from '@/lib/api/types';
import { foldText } from '@/lib/fold-text';

export interface SongFilter {
  query: string;
  genre: Schemas['Genre'] | null;
  sort: 'newest' | 'known';
}

export function isFilterActive({ query, genre }: SongFilter): boolean {
  return query !== '' || genre !== null;
}

/** The offline counterpart of the server's search. It matches titles and artists, but not lyrics or pinyin. */
export function filterSongs(songs: Song[], { query, genre, sort }: SongFilter): Song[] {
  const terms = foldText(query).split(/\s+/);
  const matches = songs.filter((song) => {
    const names = [song.title, ...Object.values(song.titleScripts), ...Object.values(song.artistScripts)];
    const searchText = foldText(names.join(' '));
    return (genre === null || song.genre === genre) && terms.every((term) => searchText.includes(term));
  });

  return matches.sort((left, right) =>
    sort === 'known'
      ? (right.knownPercent ?? 0) - (left.knownPercent ?? 0)
      : Date.parse(right.publishedAt) - Date.parse(left.publishedAt),
  );
}
