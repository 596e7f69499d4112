import type { Logger } from 'pino';

import type { Config } from './config.js';
import { createDatabase, type Database } from './db/database.js';
import { type Annotator, createAnnotator } from './features/annotation/annotator.js';
import { createLyricParser, type LyricParser } from './features/lyric-files/lyric-parser.js';
import type { AiClient } from './integrations/ai/ai-client.js';
import { createProviderAiClient } from './integrations/ai/provider-ai-client.js';
import { createSmtpMailer, type Mailer } from './integrations/mailer.js';
import type { PurchaseVerifier } from './integrations/purchase-verifier.js';

/** Everything outside the process. Entry points and tests replace members before calling `createServices`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  annotator: Annotator;
  lyricParser: LyricParser;
  aiClient: AiClient | null;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier | null;
  getCurrentTime: () => Date;
}

/** Performs no I/O: each dependency connects or loads on first use. */
export function createDependencies(config: Config, logger: Logger): Dependencies {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey } = config;
  return {
    config,
    logger,
    database: createDatabase(config.DATABASE_URL),
    annotator: createAnnotator(),
    lyricParser: createLyricParser(),
    aiClient: baseUrl && model ? createProviderAiClient({ baseUrl, model, apiKey }) : null,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    purchaseVerifier: null,
    getCurrentTime: () => new Date(),
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.annotator.close();
  await dependencies.lyricParser.close();
  await dependencies.database.$client.end();
}
