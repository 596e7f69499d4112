import type { components } from './schema.generated';

/** The API's named schemas, as in `Schemas['Word']`. */
export type Schemas = components['schemas'];

export type Song = Schemas['Song'];
