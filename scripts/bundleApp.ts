// Builds the release JavaScript of both platforms without an SDK, checks its sources and prints its size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'server'];
/** The native builds copy these fonts into the app. Metro does not see them. */
const FONT_DIRECTORIES = [
  'src/assets/fonts',
  'node_modules/@react-native-vector-icons/ionicons/fonts',
];
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const TARGET_JAVASCRIPT_BYTES = 4_200_000;
const TARGET_ASSET_BYTES = 1_500_000;

function runMetro(platform: string, bundlePath: string, assetsDirectory: string): void {
  const metroArguments = [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${assetsDirectory}`,
  ];
  execFileSync(process.execPath, metroArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function compileBytecode(bundlePath: string): void {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  execFileSync(
    path.resolve('node_modules/hermes-compiler/hermesc', compiler),
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}

function checkSources(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const forbiddenSources = sources
    .map((source) => path.relative(PROJECT_DIRECTORY, source))
    .filter((source) => FORBIDDEN_DIRECTORIES.some((name) => source.startsWith(name + path.sep)));
  if (forbiddenSources.length > 0) {
    console.error(`${bundlePath} contains non-release code: ${forbiddenSources.join(', ')}`);
    process.exitCode = 1;
  }
}

function sumFileSizes(directories: string[]): number {
  return directories
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .reduce((total, entry) => total + statSync(path.join(entry.parentPath, entry.name)).size, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function printSize(label: string, byteCount: number, targetByteCount: number): void {
  const comparison = byteCount > targetByteCount ? 'over' : 'within';
  console.log(
    `  ${label}: ${formatMegabytes(byteCount)}, ${comparison} the target of ${formatMegabytes(targetByteCount)}`,
  );
}

process.chdir(PROJECT_DIRECTORY);
for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const assetsDirectory = path.join(outputDirectory, 'assets');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assetsDirectory, { recursive: true });

  console.log(`Bundling ${bundlePath}`);
  runMetro(platform, bundlePath, assetsDirectory);
  compileBytecode(bundlePath);
  checkSources(bundlePath);
  printSize('Minified JavaScript', statSync(bundlePath).size, TARGET_JAVASCRIPT_BYTES);
  printSize(
    'Fonts and images',
    sumFileSizes([assetsDirectory, ...FONT_DIRECTORIES]),
    TARGET_ASSET_BYTES,
  );
}
