import { z } from 'zod';

import { languageSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { emailSchema, userSchema } from '../account/account-schemas.js';

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional().describe('Language of the email'),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${limits.signInCodeLength}}$`), `Expected ${limits.signInCodeLength} digits`),
  language: languageSchema.optional().describe('Interface language of a new account'),
});

export const codeSentSchema = z.object({ resendAfterSeconds: z.int(), expiresAfterSeconds: z.int() });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type CodeSent = z.infer<typeof codeSentSchema>;
export type Session = z.infer<typeof sessionSchema>;
