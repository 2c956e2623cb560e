import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PROJECT_ROOT } from './environment';
import { APP_ROOT, EXPO_ENVIRONMENT } from './expo';

export const WEB_ROOT = join(APP_ROOT, 'dist');

const STAMP_FILE = join(PROJECT_ROOT, '.cache', 'web-build');
const NOT_A_SOURCE = /^(node_modules|dist|ios|android|\..*)$|^maplibre-gl-|\.test\.|\.tsbuildinfo$/;

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_A_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : path;
    });
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const path of [
    join(PROJECT_ROOT, 'package-lock.json'),
    ...sourcesIn(APP_ROOT),
    ...sourcesIn(join(PROJECT_ROOT, 'packages')),
  ]) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Builds the web app into WEB_ROOT, unless it was last built from the same sources. */
export function ensureWebBuild(): void {
  const stamp = hashSources();
  // The service worker is written last, so a build that was cut short has none.
  const isBuilt = existsSync(join(WEB_ROOT, 'sw.js')) && existsSync(STAMP_FILE);
  if (isBuilt && readFileSync(STAMP_FILE, 'utf8') === stamp) return;

  console.log('Building the web app…');
  execSync('npm run --silent build:web', {
    cwd: APP_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  mkdirSync(dirname(STAMP_FILE), { recursive: true });
  writeFileSync(STAMP_FILE, stamp);
}
