import { parseArgs } from 'node:util';
import { parseInput } from '@tapsheet/core/api/common';
import { passwordResetSchema } from '@tapsheet/core/api/users';
import { resetAdministratorPassword } from '@tapsheet/core/use-cases/users/passwords';
import { systemServices } from '../system-services';
import { readAdminPassword } from './read-password';
import { runCommand } from './run-command';
import { runWithDatabase } from './run-with-database';

runCommand(async () => {
  const { email } = parseArgs({ options: { email: { type: 'string' } } }).values;
  if (!email) {
    throw new Error('--email is required');
  }

  await runWithDatabase(async database => {
    const reset = parseInput(passwordResetSchema, { email, password: await readAdminPassword() });
    const user = await resetAdministratorPassword(database, systemServices.passwordHasher, reset);
    console.log(`Set a new password for ${user.email} and ended their sessions.`);
  });
});
