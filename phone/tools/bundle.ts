// Runs every step of a release build that needs neither the Android SDK nor Xcode.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertReleaseSources } from '../../tools/release-sources.mts';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const HERMES_COMPILERS: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

interface LinkingConfig {
  project: Partial<Record<Platform, unknown>>;
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
}

const root = path.resolve(__dirname, '../..');
const output = path.join(root, 'build/phone');

const packageFile = (name: string, file: string): string =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

/** Keeps a step's chatter to itself unless the step fails. */
function run(command: string, args: string[]): string {
  const step = spawnSync(command, args, { cwd: root, encoding: 'utf8', maxBuffer: Infinity });
  if (step.status === 0) return step.stdout;
  console.error(step.stdout, step.stderr);
  throw step.error ?? new Error(`This failed: ${command} ${args.join(' ')}`);
}

const reactNative = (script: string, ...args: string[]): string =>
  run(process.execPath, [packageFile('react-native', script), ...args]);

function countLinkedLibraries(platform: Platform): number {
  const config = JSON.parse(
    reactNative('cli.js', 'config', '--platform', platform),
  ) as LinkingConfig;
  if (!config.project[platform]) throw new Error(`Autolinking finds no ${platform} project.`);
  return Object.values(config.dependencies).filter(library => library.platforms[platform]).length;
}

function generateNativeCode(platform: Platform, folder: string): void {
  reactNative(
    'scripts/generate-codegen-artifacts.js',
    `--path=${root}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
    '--forceOutputPath',
  );
}

function bundleScript(platform: Platform, script: string): void {
  reactNative(
    'cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave this to Hermes.
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${path.dirname(script)}`,
  );
}

function readSourcePaths(script: string): string[] {
  return (JSON.parse(readFileSync(`${script}.map`, 'utf8')) as { sources: string[] }).sources;
}

/** Returns what there is to say of the result. */
function compileBytecode(script: string): string {
  const machine = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[machine];
  if (!compiler) return `no bytecode, since Hermes has no compiler for ${machine}`;
  const bytecode = `${script}.hbc`;
  const hermesc = packageFile('hermes-compiler', `hermesc/${compiler}`);
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`;
}

rmSync(output, { recursive: true, force: true });
for (const platform of PLATFORMS) {
  const folder = path.join(output, platform);
  const script = path.join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });

  const libraries = countLinkedLibraries(platform);
  generateNativeCode(platform, path.join(folder, 'codegen'));
  bundleScript(platform, script);
  assertReleaseSources(readSourcePaths(script));
  console.log(`${platform}: ${libraries} native libraries linked, ${compileBytecode(script)}`);
}
