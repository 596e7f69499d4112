import { z } from 'zod';

import { OperatorError } from './operator-error.js';

const variablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^mysql$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  AUTH_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string(),
  /** Number of proxies between the client and this server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  PURCHASE_WEBHOOK_SECRET: z.string().min(32).optional(),
});

export type Config = z.infer<typeof variablesSchema>;

function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid (${message})` : `${name} is not set`;
  });
  throw new OperatorError(`Configuration error: ${problems.join('; ')}.`);
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const config = parseVariables(variablesSchema, environment);
  if (config.AI_BASE_URL && !config.AI_MODEL) {
    throw new OperatorError('Configuration error: AI_MODEL is not set, and AI_BASE_URL requires it.');
  }
  return config;
}

/** Reads one variable, for commands that do not need the whole server configuration. */
export function readVariable(
  environment: NodeJS.ProcessEnv,
  name: 'DATABASE_URL' | 'MEDIA_DIRECTORY',
): string {
  return parseVariables(z.object({ [name]: variablesSchema.shape[name] }), environment)[name]!;
}
