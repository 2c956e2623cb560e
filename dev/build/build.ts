// Writes dist/: the server in one file, its migrations, the web app, and the list of what to install.
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { PROJECT_ROOT } from '../environment';
import { ensureWebBuild, WEB_ROOT } from '../web-build';
import { productionDependencies, writePackage } from './package';

const DIST = join(PROJECT_ROOT, 'dist');
const COMPRESSIBLE = /\.(m?js|css|html|json|svg|webmanifest)$/;

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
}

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
