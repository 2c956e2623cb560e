// Writes dist/: the server in one file, its migrations, the web app, and the list of what to install.
import { cp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { PROJECT_ROOT } from '../environment';
import { ensureWebBuild, WEB_ROOT } from '../web-build';
import { productionDependencies, writePackage } from './package';
import { precompress } from './precompress';

const DIST = join(PROJECT_ROOT, 'dist');
const COMPRESSIBLE = /\.(m?js|css|html|json|svg|webmanifest)$/;

ensureWebBuild();
await rm(DIST, { recursive: true, force: true });
await cp(WEB_ROOT, join(DIST, 'web'), { recursive: true });
const webFiles = (await readdir(DIST, { recursive: true })).filter((file) =>
  COMPRESSIBLE.test(file),
);
await Promise.all(webFiles.map((file) => precompress(join(DIST, file))));

await build({
  absWorkingDir: PROJECT_ROOT,
  entryPoints: ['deploy/main.ts'],
  outfile: join(DIST, 'server.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(productionDependencies()),
});
await cp(join(PROJECT_ROOT, 'apps/server/src/db/migrations'), join(DIST, 'migrations'), {
  recursive: true,
});
writePackage(DIST);
console.log('Built dist/. Run it with: npm start');
