import type { Config } from '../src/config.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { fakePurchaseVerifier } from './fake-purchase-verifier.js';
import { sampleAiClient } from './sample-ai-client.js';
import { createPrintingMailer } from './test-logins.js';

/** The production dependencies, with stand-ins for the services that a developer's machine lacks. */
export function createDevelopmentDependencies(config: Config): Dependencies {
  const logger = createLogger();
  logger.level = 'warn';
  const dependencies = createDependencies(config, logger);
  return {
    ...dependencies,
    aiClient: dependencies.aiClient ?? sampleAiClient,
    mailer: createPrintingMailer(dependencies.mailer),
    purchaseVerifier: fakePurchaseVerifier,
  };
}
