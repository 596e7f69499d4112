import { z } from 'zod';

import { users } from '../../db/schema/users.js';
import { createTextSchema, languageSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(limits.emailLength, { abort: true })
  .check(z.email());

export const roleSchema = z.enum(users.role.enumValues);

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    uiLanguage: languageSchema,
    theme: z.enum(users.theme.enumValues),
    showPinyin: z.boolean(),
    adsRemoved: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export const userChangeSchema = z.object({ displayName: createTextSchema(1, limits.displayNameLength) });

export type User = z.infer<typeof userSchema>;
export type UserChange = z.infer<typeof userChangeSchema>;
