import { spawnSync } from 'node:child_process';
import { runCommand } from '@tapsheet/server/cli/run-command';
import { runAdminStatement } from '@tapsheet/server/testing/test-database';
import { findChromium } from './find-chromium';

function runSuite(name: string, cliModule: string, args: string[]) {
  const { status } = spawnSync(process.execPath, [require.resolve(cliModule), ...args], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new Error(`${name} exited with status ${status}`);
  }
}

runCommand(async () => {
  findChromium();
  await runAdminStatement('select 1').catch(error => {
    throw new Error(
      `PostgreSQL is unreachable (${error.message || error.code}); start it, or set DATABASE_URL`,
    );
  });
  runSuite('Jest', 'jest/bin/jest', ['--maxWorkers=100%']);
  runSuite('Playwright', '@playwright/test/cli', ['test']);
});
