import { z } from 'zod';

import { isWithinLength } from '../text/text-length.js';

export const idSchema = z
  .string()
  .regex(/^[\w.:-]{1,64}$/, 'Expected an id of 1 to 64 letters, digits or _ . : -');
export const idParamsSchema = z.object({ id: idSchema });
export const languageSchema = z.enum(['en', 'es']).meta({ id: 'Language' });
export const hskLevelSchema = z.int().min(1).max(6);
export const timeMsSchema = z.int().nonnegative();

export type Language = z.infer<typeof languageSchema>;

/** Trimmed text that a person typed, of `minLength` (0 or 1) to `maxLength` user-perceived characters. */
export function createTextSchema(minLength: 0 | 1, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .refine((text) => isWithinLength(text, maxLength), `Expected at most ${maxLength} characters`)
    .describe(`At most ${maxLength} characters, counted as grapheme clusters`);
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createCursorSchema(pattern: RegExp): z.ZodOptional<z.ZodString> {
  return z.string().regex(pattern, 'Expected the cursor that an earlier page returned').optional();
}

/** Pages a list by an offset or an auto-increment column. */
export const numericCursorQuerySchema = z.object({ cursor: createCursorSchema(/^\d{1,15}$/) });
