// Keeps user data off the network: no push entitlement, no Android backup or transfer, no iCloud backup.
const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
// From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;
// expo-sqlite keeps its files in Documents/SQLite and has no option for this.
const BACKUP_EXCLUSION_SWIFT = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Documents/SQLite could not be excluded from backup: %@", error.localizedDescription)
    }

`;

function addBackupExclusion({ path: filePath, contents }) {
  if (contents.includes(BACKUP_EXCLUSION_SWIFT)) {
    return contents;
  }
  if (!LAUNCH_METHOD_PATTERN.test(contents)) {
    throw new Error(
      `${filePath} has no Swift application(_:didFinishLaunchingWithOptions:) method`,
    );
  }
  return contents.replace(LAUNCH_METHOD_PATTERN, (signature) => signature + BACKUP_EXCLUSION_SWIFT);
}

function withoutICloudBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults);
    return modConfig;
  });
}

// Mods run in reverse order, so this plugin must be listed before expo-notifications, which adds the key.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

module.exports = function withLocalOnlyData(config) {
  return withPlugins(config, [
    withoutICloudBackup,
    withoutPushEntitlement,
    withExtractionRulesAttribute,
    withExtractionRulesFile,
  ]);
};
