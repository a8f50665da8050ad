import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs a script under node_modules with Expo offline, and returns its standard output. */
export function runPackageScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [`node_modules/${scriptPath}`, ...args], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

/** Bundles `entryPath` as Gradle does for a release. `extraArgs` go to `expo export:embed`. */
export function buildReleaseBundle(
  entryPath: string,
  bundlePath: string,
  extraArgs: string[] = [],
): void {
  runPackageScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.resolve(entryPath), '--bundle-output', bundlePath],
    ...extraArgs,
  ]);
}
