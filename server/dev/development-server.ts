import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.js';
import { migrateDatabase } from '../src/db/migrations.js';
import type { Dependencies } from '../src/dependencies.js';
import { serveUntilSignal } from '../src/serve.js';
import { createServices } from '../src/services.js';
import { inboxPorts } from './development-config.js';
import { startMailInbox } from './mail-inbox.js';
import { seedDatabase } from './seed.js';

/** Migrates and seeds, then serves the API and a local mail inbox until SIGINT or SIGTERM. */
export async function runDevelopmentServer(dependencies: Dependencies): Promise<void> {
  await migrateDatabase(dependencies.config.DATABASE_URL);
  const services = createServices(dependencies);
  await seedDatabase(dependencies, services);

  const inbox = await startMailInbox(inboxPorts);
  console.log(
    `API: http://localhost:${dependencies.config.PORT}  Mail inbox: http://localhost:${inboxPorts.web}`,
  );

  // Only the browser preview needs CORS.
  const app = express().use(cors({ maxAge: 7200, exposedHeaders: '*' }), createApp(dependencies, services));
  // Tells `npm run dev` to start Expo.
  process.send?.('seeded');
  await serveUntilSignal(app, dependencies);
  await inbox.stop();
}
