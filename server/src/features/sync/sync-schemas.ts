import { z } from 'zod';

import { createCursorSchema } from '../../http/common-schemas.js';
import { playlistSchema } from '../playlists/playlist-schemas.js';
import { settingsSchema } from '../settings/settings-schemas.js';
import { vocabEntrySchema } from '../vocab/vocab-schemas.js';

const MAX_PAGE_SIZE = 500;

export const changeQuerySchema = z.object({
  cursor: createCursorSchema(/^\d{1,10}_\d{1,16}$/),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

export const changePageSchema = z
  .object({
    vocabEntries: z.array(vocabEntrySchema),
    deletedWordIds: z.array(z.string()),
    playlists: z.array(playlistSchema),
    deletedPlaylistIds: z.array(z.string()),
    settings: settingsSchema,
    cursor: z.string().describe('Send it with the next request, also after the last page.'),
    hasMore: z.boolean(),
    isReset: z
      .boolean()
      .describe('The feed starts from its beginning, so the client replaces its copy of the records.'),
    serverTime: z.iso.datetime(),
  })
  .meta({ id: 'ChangePage' });

export type ChangeQuery = z.infer<typeof changeQuerySchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
