// Bundles the app for iOS and Android into updates/<runtime version>/, which the server can serve.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { PROJECT_ROOT } from '../environment';
import { APP_ROOT, EXPO_CLI, EXPO_ENVIRONMENT } from '../expo';

function expo(...args: string[]): string {
  return execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    encoding: 'utf8',
  });
}

const expoClient = JSON.parse(expo('config', '--type', 'public', '--json')) as { version: string };
const folder = join(PROJECT_ROOT, 'updates', expoClient.version);
expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder);
// Written last: the server offers a folder only once it has this file.
writeFileSync(join(folder, 'release.json'), JSON.stringify({ createdAt: new Date(), expoClient }));
console.log(`Bundled for iOS and Android in ${relative(PROJECT_ROOT, folder)}`);
