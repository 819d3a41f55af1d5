const { expo } = require('../app.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  // Native builds use the root project, so the dev server needs no icon or config plugin.
  icon: undefined,
  android: { package: expo.android.package },
  plugins: [],
  web: { favicon: require.resolve('../assets/icon.png') },
};
