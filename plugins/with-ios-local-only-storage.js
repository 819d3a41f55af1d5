const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The first statement of application(_:didFinishLaunchingWithOptions:) in Expo's template. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const LAUNCH_STATEMENTS = `    // The default cache writes request headers, including the API key, to disk.
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)

    // Documents holds SQLite/ (expo-sqlite), mmkv/ (react-native-mmkv) and receipts/.
    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents: error=%@", error.localizedDescription)
    }`;

/**
 * Excludes the user's records from iCloud and computer backups, and disables the HTTP cache.
 * Expo has no setting for either. Prebuild fails if LAUNCH_ANCHOR is absent from the template.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosLocalOnlyStorage(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: LAUNCH_STATEMENTS,
      tag: 'local-only-storage',
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;

    return appDelegateConfig;
  });
};
