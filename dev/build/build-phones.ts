// Bundles the app for iOS and Android, and adds it to updates/ for the server to send over the air.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_ROOT, setting } from '../environment';
import { APP_ROOT, EXPO_CLI, EXPO_ENVIRONMENT } from '../expo';
import { publishUpdate } from './publish-update';

function expo(...args: string[]): string {
  return execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    encoding: 'utf8',
  });
}

const serverUrl = setting('EXPO_PUBLIC_SERVER_URL');
if (!serverUrl) {
  console.error('Put the address that phones should use in .env, as EXPO_PUBLIC_SERVER_URL.');
  process.exit(1);
}

const exported = join(APP_ROOT, '.expo', 'export');
expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', exported);
const expoClient = JSON.parse(expo('config', '--type', 'public', '--json')) as { version: string };
await publishUpdate({ exported, folder: join(PROJECT_ROOT, 'updates'), serverUrl, expoClient });
console.log(
  `Added to updates/: version ${expoClient.version} for iOS and Android, on ${serverUrl}`,
);
