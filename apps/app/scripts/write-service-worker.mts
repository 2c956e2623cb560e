import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';

const dist = fileURLToPath(new URL('../dist', import.meta.url));

const { warnings } = await generateSW({
  globDirectory: dist,
  globPatterns: ['**/*.{html,js,mjs,css,json,svg,png,webmanifest}', '**/inter-latin*.woff2'],
  // The map weighs more than the rest together, and only the office opens it.
  globIgnores: ['metadata.json', '**/MapCanvas*.js', 'map/*'],
  swDest: `${dist}/sw.js`,
  dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
  importScripts: ['/api-bypass.js', '/reminder-taps.js'],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
