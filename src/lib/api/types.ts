import type { components } from './schema.generated';

/** The API's named schemas, as in `Schemas['Word']`. */
export type Schemas = components['schemas'];

export type Song = Schemas['Song'];
export type LyricLine = Schemas['LyricLine'];
export type TextToken = Schemas['TextToken'];
export type Word = Schemas['Word'];
