import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

/** Returns CHROMIUM_PATH if it is set, otherwise the chromium on PATH. */
export function getChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .map(directory => path.join(directory, 'chromium'))
      .find(candidatePath => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

export function launchChromium(args = []) {
  return chromium.launch({ executablePath: getChromiumPath(), args });
}
