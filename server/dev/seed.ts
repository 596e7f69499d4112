import type { Dependencies } from '../src/dependencies.js';
import { importDictionary } from '../src/features/dictionary/dictionary-import.js';
import { importProjectContent } from '../src/features/examples/project-content-import.js';
import type { Services } from '../src/services.js';
import { seedTestLogins } from './test-logins.js';

/** Loads the dictionary, the starter catalogue and the test logins. Each step skips what is already done. */
export async function seedDatabase(dependencies: Dependencies, services: Services): Promise<void> {
  const importOptions = { ...dependencies, catalogue: services.catalogue, reportProgress: console.log };
  await importDictionary(importOptions);
  await importProjectContent(importOptions);
  await seedTestLogins(dependencies.database);
}
