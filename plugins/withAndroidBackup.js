// expo-secure-store's own rules include only shared preferences, which would
// leave the database behind when the user moves to a new phone.
/* global require, module -- Expo loads a config plugin as CommonJS. */
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');
const writeAndroidXml = require('./writeAndroidXml');

/** Anything that is not included is left out, secure storage among it. */
function createRules(directories) {
  return {
    include: directories.map(path => ({ $: { domain: 'file', path } })),
  };
}

// Android skips a cloud backup of more than 25 MB, so it leaves out the photos.
const CLOUD_RULES = createRules(['SQLite']);
const TRANSFER_RULES = createRules(['SQLite', 'media']);

module.exports = function withAndroidBackup(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    async mod => {
      const { projectRoot } = mod.modRequest;
      // Android 11 and earlier read the first file, later versions the second.
      await writeAndroidXml(projectRoot, 'backup_rules', {
        'full-backup-content': CLOUD_RULES,
      });
      await writeAndroidXml(projectRoot, 'data_extraction_rules', {
        'data-extraction-rules': {
          'cloud-backup': CLOUD_RULES,
          'device-transfer': TRANSFER_RULES,
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(configWithRules, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    Object.assign(application.$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};
