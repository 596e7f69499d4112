import type { Database } from '../src/db/database.js';
import { setUserRole } from '../src/features/account/user-records.js';
import type { Mailer } from '../src/integrations/mailer.js';

export async function seedTestLogins(database: Database): Promise<void> {
  await setUserRole(database, 'learner@tonelark.test', 'learner');
  await setUserRole(database, 'editor@tonelark.test', 'editor');
  console.log('Test logins: learner@tonelark.test and editor@tonelark.test (codes are printed here).');
}

/** Sends through `mailer`, then prints the subject, which holds the sign-in code. */
export function createPrintingMailer(mailer: Mailer): Mailer {
  return {
    async sendMail(message) {
      await mailer.sendMail(message);
      console.log(`Mail to ${message.to}: ${message.subject}`);
    },
  };
}
