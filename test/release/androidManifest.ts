import { existsSync } from "node:fs";
import { join } from "node:path";
import { XML } from "expo/config-plugins";
import { getAndroidLibraryDirectories } from "./expoProject";

/** Declared by Maven dependencies, whose manifests are not in node_modules. */
const MAVEN_PERMISSIONS = [
  // com.polidea.rxandroidble2:rxandroidble:1.17.2
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  // androidx.biometric:biometric:1.1.0
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
].map((name) => ({ "android:name": `android.permission.${name}` }));

export function readXml(...pathSegments: string[]) {
  return XML.readXMLAsync({ path: join(...pathSegments) });
}

/** Returns a Gradle project's permission attributes, highest priority first. */
async function readPermissions(projectDirectory: string, buildType: string) {
  // Libraries that predate Gradle namespaces select AndroidManifestNew.xml in their build file.
  const mainManifest = ["AndroidManifestNew.xml", "AndroidManifest.xml"]
    .map((fileName) => join(projectDirectory, "src/main", fileName))
    .find(existsSync);
  const buildTypeManifest = join(projectDirectory, "src", buildType, "AndroidManifest.xml");
  const paths = [buildTypeManifest, mainManifest].filter((path) => path && existsSync(path));

  const documents = await Promise.all(paths.map((path) => readXml(path)));
  return documents
    .flatMap(({ manifest }) => [manifest["uses-permission"], manifest["uses-permission-sdk-23"]])
    .flatMap((elements) => elements ?? [])
    .map((element) => element.$);
}

/**
 * Applies the manifest merger's priority rule to permissions: the build type's manifest outranks
 * the main one, which outranks the libraries', and `tools:node="remove"` discards the lower ranks.
 */
export async function mergePermissions(androidDirectory: string, buildType: "debug" | "release") {
  const directories = [join(androidDirectory, "app"), ...getAndroidLibraryDirectories()];
  const declarations = await Promise.all(
    directories.map((directory) => readPermissions(directory, buildType)),
  );

  const attributesByName = new Map<string, Record<string, string>>();
  for (const attributes of [...declarations.flat(), ...MAVEN_PERMISSIONS]) {
    const name = attributes["android:name"].replace("android.permission.", "");
    if (!attributesByName.has(name)) attributesByName.set(name, attributes);
  }
  return Object.fromEntries(
    [...attributesByName].filter(([, attributes]) => attributes["tools:node"] !== "remove"),
  );
}
