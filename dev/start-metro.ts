import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { retry } from 'es-toolkit';

const READINESS_RETRY_OPTIONS = { retries: 480, delay: 250 };

const METRO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_FOLDER: 'dev/public',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export interface Metro {
  url: string;
  stopMetro(): void;
}

/** Returns `port`, or a free port for 0. Rejects when the port is in use. */
async function requireFreePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Starts the bundler for the phone and the browser preview. It ends with this process. */
export async function startMetro(
  requestedPort: number,
  output: 'inherit' | 'ignore',
): Promise<Metro> {
  const port = await requireFreePort(requestedPort);
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(port)],
    {
      env: { ...process.env, ...METRO_ENVIRONMENT },
      stdio: ['ignore', output, output],
    },
  );
  const stopMetro = (): void => void child.kill();
  process.on('exit', stopMetro);

  const exitController = new AbortController();
  child.on('exit', () => exitController.abort());
  await retry(() => fetch(`${url}/status`), {
    ...READINESS_RETRY_OPTIONS,
    signal: exitController.signal,
  }).catch(() => {
    throw new Error(`Metro did not start at ${url}`);
  });
  return { url, stopMetro };
}
