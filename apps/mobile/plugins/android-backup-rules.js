// Keeps our own copies out of Android's cloud backup, which stops altogether once an app has more than 25 MB.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const exclusions = (domain, paths) =>
  paths.map((path) => `<exclude domain="${domain}" path="${path}"/>`).join('');

/** The key to the session token stays in this phone's keystore, so the token is of no use on another. */
const TOKEN = exclusions('sharedpref', ['SecureStore.xml']);
const NOT_FOR_THE_CLOUD = TOKEN + exclusions('file', ['backups', 'exports', 'imports', 'set-aside']);

/** By the manifest's attribute. Android 12 and later read the first, and earlier versions the second. */
const RULES = {
  'android:dataExtractionRules': {
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${NOT_FOR_THE_CLOUD}</cloud-backup><device-transfer>${TOKEN}</device-transfer></data-extraction-rules>`,
  },
  'android:fullBackupContent': {
    name: 'full_backup_content',
    xml: `<full-backup-content>${NOT_FOR_THE_CLOUD}</full-backup-content>`,
  },
};

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of Object.values(RULES)) writeFileSync(join(folder, `${name}.xml`), xml);
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [attribute, { name }] of Object.entries(RULES)) application.$[attribute] = `@xml/${name}`;
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
