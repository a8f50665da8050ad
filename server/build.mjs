// Bundles the server and core into dist/main.js. Under tsx the same code needs 60 MiB more memory
// and counts a month more slowly.
import { renameSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pid } from 'node:process';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const serverDirectory = dirname(fileURLToPath(import.meta.url));
const temporaryPath = join(serverDirectory, `dist/main.${pid}.js`);

buildSync({
  absWorkingDir: serverDirectory,
  entryPoints: ['src/main.ts'],
  outfile: temporaryPath,
  bundle: true,
  platform: 'node',
  packages: 'external',
  external: ['#worker-entry'],
  alias: { '@tapsheet/core': '../packages/core/src' },
});
// A rename is atomic, so a server that starts at the same moment never reads a partial file.
renameSync(temporaryPath, join(serverDirectory, 'dist/main.js'));
