const { cpSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

// The map fetches its worker and its style sheet by URL, and only when it is shown.
for (const file of ['maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
  cpSync(require.resolve(`maplibre-gl/dist/${file}`), `${__dirname}/public/map/${file}`);
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// The address is compiled into the phone app, so code cached for another one must not be reused.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
