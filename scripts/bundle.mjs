// Checks everything about a release that can be checked without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundle');
const NON_RELEASE_DIRECTORIES = ['dev', 'test', 'e2e'];
const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

// These bundles are never installed, so a reserved name can stand in for the address.
process.env.PRITCHEL_API_URL ||= 'https://api.pritchel.example';

/** @type {(executable: string, args: string[]) => void} */
function runCommand(executable, args) {
  execFileSync(executable, args, { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

/** @type {(command: string, options: Record<string, string>) => void} */
function runReactNative(command, options) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  runCommand(process.execPath, ['node_modules/react-native/cli.js', command, ...flags]);
}

/** @type {(sourceMapPath: string) => void} */
function assertOnlyReleaseSources(sourceMapPath) {
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const unexpectedSources = sources
    .map((source) => path.relative(PROJECT_DIRECTORY, source))
    .filter((source) => NON_RELEASE_DIRECTORIES.includes(source.split(path.sep)[0]));
  if (unexpectedSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${unexpectedSources.join(', ')}`);
  }
}

/** @type {(platform: 'ios' | 'android') => void} */
function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // As in the native builds: hermesc does the minifying.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  assertOnlyReleaseSources(`${bundlePath}.map`);
  const hermescPath = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

function runCodegen() {
  runReactNative('codegen', { platform: 'all', outputPath: path.join(OUTPUT_DIRECTORY, 'codegen') });
  console.log('codegen: every native module spec is valid');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
runCodegen();
