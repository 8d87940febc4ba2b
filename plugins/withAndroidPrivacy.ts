import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

/** Debug builds need these for Metro and the developer menu, so `blockedPermissions` cannot list them. */
const DEBUG_ONLY_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** Android 12 replaced these, and the ble-plx plugin declares them without an upper bound. */
const LEGACY_PERMISSIONS = ["android.permission.BLUETOOTH", "android.permission.BLUETOOTH_ADMIN"];
const ANDROID_11_API_LEVEL = "30";

const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const EXTRACTION_RULES_NAME = "data_extraction_rules";

/** Writes `xml` to `filePath`, which is relative to android/app/src. */
const withXmlFile: ConfigPlugin<{ filePath: string; xml: XML.XMLObject }> = (
  config,
  { filePath, xml },
) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const path = `${modConfig.modRequest.platformProjectRoot}/app/src/${filePath}`;
      await XML.writeXMLAsync({ path, xml });
      return modConfig;
    },
  ]);

/** A build type's manifest outranks the main manifest and those of all libraries. */
const withReleaseManifest: ConfigPlugin = (config) =>
  withXmlFile(config, {
    filePath: "release/AndroidManifest.xml",
    xml: {
      manifest: {
        $: {
          "xmlns:android": "http://schemas.android.com/apk/res/android",
          "xmlns:tools": "http://schemas.android.com/tools",
        },
        "uses-permission": DEBUG_ONLY_PERMISSIONS.map((name) => ({
          $: { "android:name": name, "tools:node": "remove" },
        })),
      },
    },
  });

const withBoundedLegacyPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest["uses-permission"] ?? []).filter(
      ({ $ }) => !LEGACY_PERMISSIONS.includes($["android:name"]),
    );
    const legacyPermissions = LEGACY_PERMISSIONS.map((name) => ({
      $: { "android:name": name, "android:maxSdkVersion": ANDROID_11_API_LEVEL },
    }));
    manifest["uses-permission"] = [...otherPermissions, ...legacyPermissions];
    return modConfig;
  });

/** Since Android 12, `allowBackup="false"` no longer stops a device-to-device transfer. */
const withoutDataExtraction: ConfigPlugin = (config) => {
  const exclusions = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  const configWithRules = withXmlFile(config, {
    filePath: `main/res/xml/${EXTRACTION_RULES_NAME}.xml`,
    xml: { "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions } },
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${EXTRACTION_RULES_NAME}`;
    return modConfig;
  });
};

const withAndroidPrivacy: ConfigPlugin = (config) =>
  withoutDataExtraction(withBoundedLegacyPermissions(withReleaseManifest(config)));

export default withAndroidPrivacy;
