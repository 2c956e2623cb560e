import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createScriptRunner } from '@timesheet/server/subprocess/script-runner';
import { PROJECT_ROOT } from './environment';

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs the server's scripts from their TypeScript sources. */
export const sourceScripts = createScriptRunner((name) => [
  `--import=${TSX_URL}`,
  join(PROJECT_ROOT, 'apps/server/src/subprocess/scripts', `${name}.ts`),
]);
