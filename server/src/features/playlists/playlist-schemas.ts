import { z } from 'zod';

import { createTextSchema, idSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { mutationSchema } from '../mutations/mutation-schemas.js';

const nameSchema = createTextSchema(1, limits.playlistNameLength);
const songIdsSchema = z
  .array(idSchema)
  .max(limits.songsPerPlaylist)
  .refine((songIds) => new Set(songIds).size === songIds.length, 'Expected each song id at most once');

export const playlistSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    name: z.string(),
    songIds: z.array(z.string()),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Playlist' });

export const playlistCreationSchema = z.object({
  id: idSchema.optional().describe('Chosen by a client that creates the playlist offline.'),
  name: nameSchema,
  songIds: songIdsSchema.optional(),
  ...mutationSchema.shape,
});

export const playlistUpdateSchema = z.object({
  name: nameSchema.optional(),
  songIds: songIdsSchema.optional(),
  ...mutationSchema.shape,
});

export type Playlist = z.infer<typeof playlistSchema>;
export type PlaylistCreation = z.infer<typeof playlistCreationSchema>;
export type PlaylistUpdate = z.infer<typeof playlistUpdateSchema>;
