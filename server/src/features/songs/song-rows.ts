import type { LyricLineRow, SongRow } from '../../db/schema/songs.js';
import type { LyricLine, Song } from './song-schemas.js';

export function toSong(row: SongRow): Song {
  return {
    id: row.id,
    title: row.title,
    titleHanzi: row.titleHanzi,
    artist: row.artist,
    titleScripts: row.titleScripts,
    artistScripts: row.artistScripts,
    genre: row.genre,
    audioUrl: row.audioUrl,
    artworkUrl: row.artworkUrl,
    ambientColor: row.ambientColor,
    durationMs: row.durationMs,
    hskMin: row.hskMin,
    hskMax: row.hskMax,
    credit: row.credit,
    status: row.status,
    publishedAt: row.publishedAt.toISOString(),
  };
}

export function toLyricLine(row: LyricLineRow): LyricLine {
  return {
    ...row,
    tokens: row.tokens.map((token, index) => ({ id: `${row.id}:${index}`, lineId: row.id, index, ...token })),
  };
}
