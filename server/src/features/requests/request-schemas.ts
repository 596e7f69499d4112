import { z } from 'zod';

import { songRequests } from '../../db/schema/requests.js';
import { createPageSchema, createTextSchema, idSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { foldText } from '../../text/fold-text.js';
import { songSchema } from '../songs/song-schemas.js';

function createNameSchema(maxLength: number): z.ZodType<string, string> {
  return createTextSchema(1, maxLength)
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .refine((name) => foldText(name) !== '', {
      message: 'Expected a visible character',
      when: ({ issues }) => issues.length === 0,
    });
}

export const trackSchema = z.object({
  title: createNameSchema(limits.songTitleLength),
  artist: createNameSchema(limits.artistLength),
});

const noteSchema = createTextSchema(0, limits.requestNoteLength);

export const newRequestSchema = trackSchema.extend({
  note: noteSchema.optional(),
  catalogueTrackId: idSchema
    .nullish()
    .describe('A track that the learner confirmed; its title and artist replace those given'),
});

export const noteChangeSchema = z.object({ note: noteSchema });
export const rejectionSchema = z.object({ reason: createTextSchema(1, limits.rejectReasonLength) });

const requestFieldsSchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  artist: z.string(),
  catalogueTrackId: z.string().nullable(),
  status: z.enum(songRequests.status.enumValues).meta({ id: 'RequestStatus' }),
  rejectReason: z.string().nullable(),
  songId: z.string().nullable(),
  voters: z.array(z.string()).describe('User ids in voting order, the requester first'),
  createdAt: z.iso.datetime(),
});

export const songRequestSchema = requestFieldsSchema
  .extend({
    note: z.string().describe("The caller's own note"),
    song: songSchema.optional().describe('Present while the song is published'),
  })
  .meta({ id: 'SongRequest' });

export const requestResultSchema = z
  .object({
    ...songRequestSchema.shape,
    outcome: z.enum(['created', 'voted', 'already_requested', 'already_published']),
  })
  .meta({ id: 'SongRequestResult' });

export const requestPageSchema = createPageSchema(songRequestSchema).extend({
  openCount: z.int().describe('Open requests that the caller made; votes do not count'),
});

export const queuedRequestSchema = requestFieldsSchema
  .extend({ notes: z.array(z.string()).describe("The voters' non-empty notes, in voting order") })
  .meta({ id: 'QueuedRequest' });

export const queuePageSchema = createPageSchema(queuedRequestSchema);

export const matchQuerySchema = z.object({
  title: createTextSchema(0, limits.songTitleLength).optional(),
  artist: createTextSchema(0, limits.artistLength).optional(),
});

const requestMatchSchema = z
  .object({
    title: z.string(),
    artist: z.string(),
    song: songSchema.optional().describe('Present if the song is in the library'),
    voterCount: z.int().describe('Voters of the open request, or 0 without one'),
    catalogueTrackId: z.string().nullable(),
  })
  .meta({ id: 'RequestMatch' });

export const matchPageSchema = createPageSchema(requestMatchSchema);

export type Track = z.infer<typeof trackSchema>;
export type NewRequest = z.infer<typeof newRequestSchema>;
export type RequestFields = z.infer<typeof requestFieldsSchema>;
export type SongRequest = z.infer<typeof songRequestSchema>;
export type RequestResult = z.infer<typeof requestResultSchema>;
export type RequestPage = z.infer<typeof requestPageSchema>;
export type QueuedRequest = z.infer<typeof queuedRequestSchema>;
export type MatchQuery = z.infer<typeof matchQuerySchema>;
export type RequestMatch = z.infer<typeof requestMatchSchema>;
