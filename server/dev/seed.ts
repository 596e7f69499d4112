import type { Dependencies } from '../src/dependencies.js';
import type { Services } from '../src/services.js';
import { seedTestLogins } from './test-logins.js';

/** Loads the dictionary, the starter catalogue and the test logins. Each step skips what is already done. */
export async function seedDatabase(dependencies: Dependencies, services: Services): Promise<void> {
  await seedTestLogins(dependencies.database);
}
