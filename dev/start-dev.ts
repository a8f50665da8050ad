import { runCommand } from '@tapsheet/server/cli/run-command';
import {
  DEFAULT_API_PORT,
  DEFAULT_METRO_PORT,
  TEST_LOGIN_PASSWORD,
  TEST_LOGINS,
} from './dev-settings';
import { startDevApi, type DevApi } from './server/dev-api';
import { startMetro } from './start-metro';

async function describeLogins({ database }: DevApi): Promise<string> {
  if (!(await database.auth.findCredentials(TEST_LOGINS.admin.email))) {
    return 'No test logins: the database already had a company of its own.';
  }
  const lines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(28)}${description}`,
  );
  return [`Test logins, all with the password ${TEST_LOGIN_PASSWORD}`, ...lines].join('\n');
}

runCommand(async () => {
  const { DATABASE_URL, PORT, METRO_PORT } = process.env;
  const api = await startDevApi({
    port: Number(PORT ?? DEFAULT_API_PORT),
    databaseUrl: DATABASE_URL,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      api.app.server.closeAllConnections();
      api.app.close(() => process.exit(0));
    });
  }
  const metro = await startMetro(Number(METRO_PORT ?? DEFAULT_METRO_PORT), 'inherit');

  const storage = DATABASE_URL
    ? 'PostgreSQL at DATABASE_URL'
    : 'in memory, lost on exit; set DATABASE_URL to use PostgreSQL';
  console.log(`
Tapsheet is running. Ctrl-C stops it.

  Preview  ${metro.url}/preview.html?api=${api.url}
  API      ${api.url} (${storage})
  Phone    npm run android:dev

${await describeLogins(api)}
`);
});
