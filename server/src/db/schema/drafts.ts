import { boolean, index, int, json, mysqlEnum, mysqlTable } from 'drizzle-orm/mysql-core';

import type { ConversionErrorCode, DraftLine } from '../../features/editor/draft-schemas.js';
import { freeText, identifier, instant, keyText } from '../columns.js';

/** The editable revision of every song, under the song's id. Publishing copies it to `songs`. */
export const songDrafts = mysqlTable(
  'song_drafts',
  {
    id: identifier().primaryKey(),
    /** Counts changes to the details and lines. Uploads leave it alone, so they never make a save stale. */
    revision: int().notNull(),
    lastEditSessionId: identifier(),
    title: freeText().notNull(),
    titleHanzi: freeText().notNull(),
    artist: freeText().notNull(),
    genre: mysqlEnum(['ballad', 'chart', 'drama']),
    credit: freeText().notNull(),
    lines: json().$type<DraftLine[]>().notNull(),
    searchText: freeText().notNull(),
    /** The match key of the hanzi title and artist, by which `import:songs` recognizes a song. */
    songKey: identifier().notNull(),
    audioName: identifier(),
    durationMs: int(),
    artworkName: identifier(),
    ambientColor: keyText({ length: 7 }),
    /** The temporary file that awaits conversion. */
    conversionSourceName: identifier(),
    /** Renewed while an instance converts; once it expires, any instance restarts the conversion. */
    conversionLeaseExpiresAt: instant(),
    conversionErrorCode: identifier().$type<ConversionErrorCode>(),
    hasUnpublishedChanges: boolean().notNull(),
    /** True once an editor has changed the song, after which `import:songs` does not overwrite it. */
    isEdited: boolean().notNull(),
    importDirectoryName: keyText({ length: 255 }),
    importAudioHash: identifier(),
    importContentHash: identifier(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('song_drafts_updated').on(table.updatedAt, table.id),
    index('song_drafts_song_key').on(table.songKey),
    index('song_drafts_import_audio').on(table.importAudioHash),
  ],
);

export type DraftRow = typeof songDrafts.$inferSelect;
