import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    console.error(
      'Chromium was not found. Add it to PATH, or set CHROMIUM_PATH=/path/to/chromium.',
    );
    process.exit(1);
  }
  return executablePath;
}

export function launchChromium(args: string[] = []) {
  return chromium.launch({ executablePath: findChromium(), args });
}
