// react-native-blob-util over a real temporary directory. Each method fails where either platform does.
import { existsSync, mkdtempSync, mkdirSync, rmSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, stat, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, vi } from 'vitest';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'vigenta-native-'));
const dirs = { CacheDir: `${rootDirectory}/cache`, DocumentDir: `${rootDirectory}/documents` };

beforeEach(() => {
  for (const directory of Object.values(dirs)) {
    rmSync(directory, { recursive: true, force: true });
    mkdirSync(directory);
  }
});
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export default {
  ios: { excludeFromBackupKey: vi.fn() },
  fs: {
    dirs,
    mkdir,
    readFile,
    stat,
    unlink,
    writeFile,
    ls: readdir,
    exists: async (filePath: string) => existsSync(filePath),
    async mv(source: string, destination: string) {
      if (existsSync(destination)) throw new Error(`${destination} already exists`);
      await rename(source, destination);
    },
    async slice(source: string, destination: string, start: number, end: number) {
      await writeFile(destination, (await readFile(source)).subarray(start, end));
    },
  },
};
