import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import corePackage from '../core/package.json';
import serverPackage from '../server/package.json';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../server');
const SOURCE_DIRECTORY = path.join(SERVER_DIRECTORY, 'src');
const ENTRY_PATTERN = /^(main|admin|.+Worker)\.ts$/;

// An output directory given as the argument must be under server/, to resolve its dependencies.
const outputDirectory = path.resolve(SERVER_DIRECTORY, process.argv[2] ?? 'dist');
const sourcePaths = await readdir(SOURCE_DIRECTORY, { recursive: true });
const dependencyNames = Object.keys({ ...corePackage.dependencies, ...serverPackage.dependencies });

await build({
  entryPoints: sourcePaths
    .filter((sourcePath) => ENTRY_PATTERN.test(sourcePath))
    .map((sourcePath) => path.join(SOURCE_DIRECTORY, sourcePath)),
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  // core is TypeScript source, so it is the one dependency that Node.js cannot load by itself.
  external: dependencyNames.filter((name) => name !== corePackage.name),
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  logLevel: 'info',
});
