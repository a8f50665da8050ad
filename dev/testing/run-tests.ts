import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { runCommand } from '@tapsheet/server/cli/run-command';
import { runAdminStatement } from '@tapsheet/server/testing/test-database';
import { findChromium } from './find-chromium';

// More workers could exhaust PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 4;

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
  runSuite('Jest', 'jest/bin/jest', [
    `--maxWorkers=${Math.min(availableParallelism(), MAX_WORKER_COUNT)}`,
  ]);
  runSuite('Playwright', '@playwright/test/cli', ['test']);
});
