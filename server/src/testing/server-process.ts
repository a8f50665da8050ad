import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { TEST_SERVER_CONFIG } from './test-server';
import { waitUntil } from './wait-until';

/** Identifies the connections of server processes in `pg_stat_activity`. */
export const APPLICATION_NAME = 'server-process';
const ORIGIN_PATTERN = /Server listening at (http:[^"]+)/;

function getNodeArguments(entryPath) {
  return ['--import', 'tsx', join(__dirname, '..', entryPath)];
}

/** Runs the program at `entryPath`, which is relative to server/src, with only `env` set. */
export function runProgram(entryPath, programArguments, env) {
  return spawnSync(process.execPath, [...getNodeArguments(entryPath), ...programArguments], {
    env,
    encoding: 'utf8',
  });
}

/** Returns a function that starts the production server. Each one is killed after the suite. */
export function setUpServerProcesses() {
  const stopFunctions = [];
  afterAll(() => Promise.all(stopFunctions.map(stopProcess => stopProcess('SIGKILL'))));

  return async function startServerProcess(databaseUrl) {
    const child = spawn(process.execPath, getNodeArguments('main.ts'), {
      env: {
        ...TEST_SERVER_CONFIG,
        DATABASE_URL: databaseUrl,
        PGAPPNAME: APPLICATION_NAME,
        PORT: '0',
        LOG_LEVEL: 'debug',
      },
    });
    const closeEvent = once(child, 'close');
    let log = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (log += chunk));
    }

    /** Resolves with the exit code. */
    async function stopProcess(signal) {
      child.kill(signal);
      const [exitCode] = await closeEvent;
      return exitCode;
    }
    stopFunctions.push(stopProcess);

    await waitUntil(() => ORIGIN_PATTERN.test(log) || child.exitCode !== null);
    const [, origin] = ORIGIN_PATTERN.exec(log) ?? [];
    if (origin === undefined) {
      throw new Error(`server exited before listening: ${log}`);
    }
    return { origin, stopProcess, getLog: () => log };
  };
}

/** Resolves with the response's `status` and parsed `body`. */
export async function postJson({ origin }, path, body, accessToken = '') {
  const response = await fetch(origin + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}
