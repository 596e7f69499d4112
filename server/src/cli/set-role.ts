import { emailSchema, roleSchema } from '../features/account/account-schemas.js';
import { setUserRole } from '../features/account/user-records.js';
import { OperatorError } from '../operator-error.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 2) throw new OperatorError('Usage: npm run user:set-role -- EMAIL ROLE');

  const [emailArgument, roleArgument] = commandArguments;
  const email = emailSchema.safeParse(emailArgument).data;
  if (!email) throw new OperatorError(`EMAIL ("${emailArgument}") is not an email address.`);
  const role = roleSchema.safeParse(roleArgument).data;
  if (!role) throw new OperatorError(`ROLE ("${roleArgument}") must be ${roleSchema.options.join(' or ')}.`);

  const { isNewUser } = await setUserRole(database, email, role);
  console.log(
    isNewUser ? `Created an account for ${email} with role ${role}.` : `${email} now has role ${role}.`,
  );
});
