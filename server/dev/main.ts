import { runCommand } from '../src/cli/run-command.js';
import { readDevelopmentConfig } from './development-config.js';
import { createDevelopmentDependencies } from './development-dependencies.js';
import { runDevelopmentServer } from './development-server.js';

await runCommand(() =>
  runDevelopmentServer(createDevelopmentDependencies(readDevelopmentConfig(process.env))),
);
