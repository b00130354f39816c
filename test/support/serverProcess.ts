import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

type Environment = Record<string, string | undefined>;
export type ServerBuild = Awaited<ReturnType<typeof buildServer>>;
export type ServerProcess = Awaited<ReturnType<typeof startListeningProcess>>;

/** Resolves when the process logs its `url`, and rejects with its stderr if it exits first. */
export async function startListeningProcess(
  [command, ...args]: string[],
  cwd: string,
  environment: Environment,
) {
  const child = spawn(command, args, { cwd, env: { PATH: process.env.PATH, ...environment } });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl(chunk) {
      const match = String(chunk).match(/"url":"(.+?)"/);
      if (match === null) return;
      child.stdout.off('data', findUrl).resume();
      resolve(match[1]);
    });
    exitCode.then(() => reject(new Error(errorOutput)));
  });
  return {
    url,
    pid: child.pid!,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs `npm run build` into a directory of its own, so that parallel suites do not collide. */
export async function buildServer() {
  const directory = path.join(ROOT_DIRECTORY, 'server/build', randomUUID());
  const execute = promisify(execFile);
  await execute(process.execPath, ['--import', 'tsx', 'scripts/buildServer.ts', directory], {
    cwd: ROOT_DIRECTORY,
  });
  return {
    /** `wrapperCommand` is prepended to the command line. */
    start: (environment: Environment, wrapperCommand: string[] = []) =>
      startListeningProcess(
        [...wrapperCommand, process.execPath, 'main.js'],
        directory,
        environment,
      ),
    runAdmin: (environment: Environment, args: string[]) =>
      execute(process.execPath, ['admin.js', ...args], { cwd: directory, env: environment }),
    remove: () => rm(directory, { recursive: true }),
  };
}
