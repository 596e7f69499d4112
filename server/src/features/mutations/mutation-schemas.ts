import { z } from 'zod';

import { idSchema } from '../../http/common-schemas.js';

/** An instant that MySQL can store. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (text) => Date.parse(text) >= 0 && Date.parse(text) < Date.UTC(9999, 0),
    'Expected a time from 1970 to 9998',
  );

export const mutationSchema = z.object({
  mutationId: idSchema.optional().describe('A request that repeats an applied mutationId changes nothing.'),
  updatedAt: timestampSchema
    .optional()
    .describe(
      'When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time.',
    ),
});

export type Mutation = z.infer<typeof mutationSchema>;
