import { runCommand } from './cli/run-command';
import { parseConfig, serverConfigSchema } from './config';
import { startServer } from './start-server';

runCommand(async () => {
  const { app } = await startServer(parseConfig(serverConfigSchema, process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => app.close());
  }
});
