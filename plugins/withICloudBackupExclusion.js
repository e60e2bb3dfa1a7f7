const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite stores the database and its write-ahead log in Documents/SQLite.
const EXCLUDE_DATABASE_DIRECTORY = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/**
 * Excludes the database from iOS backups on each launch, before JavaScript can open it.
 * Prebuild fails if the anchor is missing from AppDelegate.swift.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withICloudBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DATABASE_DIRECTORY,
      tag: 'lastbox-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
