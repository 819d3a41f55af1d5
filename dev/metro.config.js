const config = require('../metro.config');

// expo-sqlite runs SQLite as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
