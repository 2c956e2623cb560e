// Writes dist/: the server in one file, its scripts and migrations, the web app, and what to install.
import { cp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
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

const nodeOptions: BuildOptions = {
  absWorkingDir: PROJECT_ROOT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(productionDependencies()),
};
await build({ ...nodeOptions, entryPoints: ['deploy/main.ts'], outfile: join(DIST, 'server.js') });
await build({
  ...nodeOptions,
  entryPoints: ['apps/server/src/subprocess/scripts/*.ts'],
  outdir: join(DIST, 'scripts'),
});
await cp(join(PROJECT_ROOT, 'apps/server/src/db/migrations'), join(DIST, 'migrations'), {
  recursive: true,
});
writePackage(DIST);
console.log('Built dist/. Run it with: npm start');
