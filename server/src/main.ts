import { createApp } from './app.js';
import { runCommand } from './cli/run-command.js';
import { readConfig } from './config.js';
import { assertDatabaseMigrated } from './db/migrations.js';
import { createDependencies } from './dependencies.js';
import { createLogger } from './logger.js';
import { serveUntilSignal } from './serve.js';
import { createServices } from './services.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  await assertDatabaseMigrated(config.DATABASE_URL);
  const dependencies = createDependencies(config, createLogger());
  const services = createServices(dependencies);
  // Loading before listening spares the first learner the wait.
  await services.catalogue.getIndex();
  await serveUntilSignal(createApp(dependencies, services), dependencies);
});
