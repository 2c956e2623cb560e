const { copyFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

// The map starts its worker from a URL, so that file is served as it is and not bundled.
copyFileSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  `${__dirname}/public/maplibre-gl-worker.mjs`,
);

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');

module.exports = config;
