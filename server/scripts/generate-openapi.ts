import { readFile, writeFile } from 'node:fs/promises';

import { pino } from 'pino';

import { readDevelopmentConfig } from '../dev/development-config.js';
import { runCommand } from '../src/cli/run-command.js';
import { closeDependencies, createDependencies } from '../src/dependencies.js';
import { createOpenApiDocument } from '../src/http/openapi-document.js';
import { OperatorError } from '../src/operator-error.js';
import { createRoutes } from '../src/routes.js';
import { createServices } from '../src/services.js';

const outputUrl = new URL('../openapi.json', import.meta.url);

await runCommand(async () => {
  const dependencies = createDependencies(readDevelopmentConfig({}), pino({ enabled: false }));
  const { routes } = createRoutes(dependencies, createServices(dependencies));
  const text = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;
  await closeDependencies(dependencies);

  if (!process.argv.includes('--check')) return writeFile(outputUrl, text);
  if (text !== (await readFile(outputUrl, 'utf8'))) {
    throw new OperatorError('openapi.json is out of date: run "npm run generate" in the project root.');
  }
});
