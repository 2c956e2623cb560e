import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setting } from './environment';
import { SetupError } from './setup-error';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const CHROMIUM_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function isExecutable(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** The first of these programs on PATH, else the first of the other places that holds one. */
export function findProgram(names: string[], otherPlaces: string[]): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  return [...onPath, ...otherPlaces].find(isExecutable);
}

export function chromiumPath(): string {
  const path = setting('CHROMIUM_PATH') ?? findProgram(CHROMIUM_NAMES, CHROMIUM_PLACES);
  if (path) return path;
  throw new SetupError(
    'Chromium was not found: install it, or put its path in .env as CHROMIUM_PATH.',
  );
}
