import { z } from 'zod';

import { hskLevelSchema, languageSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { mutationSchema } from '../mutations/mutation-schemas.js';

export const settingsSchema = z
  .object({
    theme: z.enum(['system', 'light', 'dark']),
    uiLanguage: languageSchema,
    showPinyin: z.boolean(),
    hideKnownPinyin: z.boolean(),
    script: z.enum(['simplified', 'traditional']),
    showToneColors: z.boolean(),
    showTranslation: z.boolean(),
    lyricSize: z.enum(['small', 'medium', 'large']),
    hskLevel: hskLevelSchema.nullable(),
    newCardsPerDay: z.int().min(0).max(limits.savedWords),
  })
  .partial()
  .meta({ id: 'SyncedSettings', description: 'A setting that the user never changed is absent.' });

export const settingsUpdateSchema = z.object({ ...settingsSchema.shape, ...mutationSchema.shape });

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsUpdate = z.infer<typeof settingsUpdateSchema>;
