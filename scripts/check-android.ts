// Runs the steps of an Android release build that need no Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import packageJson from '../package.json';
import { buildReleaseBundle, runPackageScript } from './android-bundle';

const OUTPUT_DIRECTORY = 'build/android';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;
const KOTLIN_DIRECTORY = 'android/app/src/main/java';
const NON_RELEASE_SOURCE_PATTERN = /^\/?(dev|e2e|server)\/|^\/?(src|packages)\/(.*\/)?testing\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function assertEmpty(description: string, names: string[]): void {
  if (names.length > 0) {
    throw new Error(`${description}: ${names.join(', ')}`);
  }
}

function readSourceFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(extension))
    .map(name => readFileSync(path.join(directory, name), 'utf8'));
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(): void {
  buildReleaseBundle('index.js', BUNDLE_PATH, [
    ...['--assets-dest', `${OUTPUT_DIRECTORY}/res`],
    ...['--sourcemap-output', SOURCE_MAP_PATH],
  ]);
  console.log(`Release bundle: ${formatFileSize(BUNDLE_PATH)}`);
}

function checkBundleSources(): void {
  const sourceMap = z
    .object({ sources: z.array(z.string()) })
    .parse(JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')));
  const sources = sourceMap.sources.map(source =>
    source.replace(process.cwd(), '').replaceAll(path.sep, '/'),
  );
  if (!sources.includes('/index.js')) {
    throw new Error(`${SOURCE_MAP_PATH} does not list /index.js, so its paths cannot be checked`);
  }
  assertEmpty(
    'The release bundle contains development or server files',
    sources.filter(source => NON_RELEASE_SOURCE_PATTERN.test(source)),
  );
  console.log(`Bundle sources: ${sources.length} modules, none from dev/`);
}

function compileBytecode(): void {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', BYTECODE_PATH, BUNDLE_PATH]);
  console.log(`Hermes bytecode: ${formatFileSize(BYTECODE_PATH)}`);
}

function generateJavaSpecs(): string[] {
  const { name, jsSrcsDir, android } = packageJson.codegenConfig;
  const schemaPath = `${OUTPUT_DIRECTORY}/schema.json`;
  const codegenDirectory = `${OUTPUT_DIRECTORY}/codegen`;
  runPackageScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform',
    'android',
    schemaPath,
    jsSrcsDir,
  ]);
  runPackageScript('react-native/scripts/generate-specs-cli.js', [
    ...['--platform', 'android', '--schemaPath', schemaPath, '--outputDir', codegenDirectory],
    ...['--libraryName', name, '--javaPackageName', android.javaPackageName],
  ]);
  return readSourceFiles(codegenDirectory, 'Spec.java');
}

function findMissingOverrides(javaSpec: string, kotlinSources: string[]): string[] {
  const className = /abstract class (\w+)/.exec(javaSpec)?.[1];
  const subclassSource = kotlinSources.find(source => source.includes(` ${className}(`)) ?? '';
  return [...javaSpec.matchAll(/public abstract \S+ (\w+)\(/g)]
    .filter(([, methodName]) => !subclassSource.includes(`override fun ${methodName}(`))
    .map(([, methodName]) => `${className}.${methodName}`);
}

function checkTurboModules(): void {
  const javaSpecs = generateJavaSpecs();
  if (javaSpecs.length === 0) {
    throw new Error(`Codegen found no spec in ${packageJson.codegenConfig.jsSrcsDir}`);
  }
  const kotlinSources = readSourceFiles(KOTLIN_DIRECTORY, '.kt');
  assertEmpty(
    'Spec methods without a Kotlin override',
    javaSpecs.flatMap(javaSpec => findMissingOverrides(javaSpec, kotlinSources)),
  );
  console.log(`Codegen: ${javaSpecs.length} specs, every method overridden in Kotlin`);
}

function runAutolinking(command: string): unknown {
  const scriptPath = 'expo-modules-autolinking/bin/expo-modules-autolinking.js';
  return JSON.parse(runPackageScript(scriptPath, [command, '--platform', 'android', '--json']));
}

function checkAutolinking(): void {
  const { dependencies } = z
    .object({ dependencies: z.record(z.string(), z.unknown()) })
    .parse(runAutolinking('react-native-config'));
  const { modules } = z
    .object({ modules: z.array(z.object({ packageName: z.string() })) })
    .parse(runAutolinking('resolve'));
  const libraryNames = Object.keys(dependencies);
  const linkedNames = [...libraryNames, ...modules.map(module => module.packageName)];
  assertEmpty(
    'Native dependencies that are not autolinked',
    Object.keys(packageJson.dependencies).filter(
      name => existsSync(`node_modules/${name}/android`) && !linkedNames.includes(name),
    ),
  );
  console.log(`Autolinking: ${libraryNames.length} libraries, ${modules.length} Expo modules`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkTurboModules();
checkAutolinking();
buildBundle();
checkBundleSources();
compileBytecode();
