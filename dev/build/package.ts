import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import server from '../../apps/server/package.json';
import root from '../../package.json';
import core from '../../packages/core/package.json';
import { PROJECT_ROOT } from '../environment';

interface LockFile {
  packages: Record<string, { link?: boolean }>;
}

export function productionDependencies(): Record<string, string> {
  const all = { ...root.dependencies, ...server.dependencies, ...core.dependencies };
  return Object.fromEntries(
    Object.entries(all).filter(([name]) => !name.startsWith('@timesheet/')),
  );
}

/** Lets `npm ci` in that folder install the server's libraries alone, at the tested versions. */
export function writePackage(folder: string): void {
  const write = (file: string, content: object): void =>
    writeFileSync(join(folder, file), `${JSON.stringify(content, null, 2)}\n`);
  const { name, version, type, engines, overrides } = root;
  write('package.json', {
    name,
    version,
    private: true,
    type,
    engines,
    overrides,
    scripts: { start: root.scripts.start.replace('dist/', '') },
    dependencies: productionDependencies(),
  });

  const lock = JSON.parse(
    readFileSync(join(PROJECT_ROOT, 'package-lock.json'), 'utf8'),
  ) as LockFile;
  const libraries = Object.entries(lock.packages).filter(
    ([path, { link }]) => path.startsWith('node_modules/') && !link,
  );
  write('package-lock.json', { ...lock, packages: Object.fromEntries(libraries) });
  // npm keeps the locked versions, and drops what only the app and the tools need.
  execSync(
    'npm install --package-lock-only --prefer-offline --no-audit --no-fund --loglevel error',
    {
      cwd: folder,
    },
  );
}
