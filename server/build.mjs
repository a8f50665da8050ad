// Bundles the server and core into dist/. Under tsx the same code needs 60 MiB more memory, and
// each worker thread starts more slowly.
import { renameSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pid } from 'node:process';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const serverDirectory = dirname(fileURLToPath(import.meta.url));

function buildBundle(entryPath, outputName) {
  const outputPath = join(serverDirectory, 'dist', outputName);
  const temporaryPath = `${outputPath}.${pid}`;
  buildSync({
    absWorkingDir: serverDirectory,
    entryPoints: [entryPath],
    outfile: temporaryPath,
    bundle: true,
    platform: 'node',
    packages: 'external',
    alias: { '@tapsheet/core': '../packages/core/src' },
  });
  // A rename is atomic, so a server that starts at the same moment never reads a partial file.
  renameSync(temporaryPath, outputPath);
}

buildBundle('src/main.ts', 'main.js');
buildBundle('src/file-worker/worker-entry.cjs', 'worker-entry.cjs');
