import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { test } from "node:test";
import { openSync } from "fontkit";
import { mergePermissions, readXml } from "./androidManifest";
import { getEmbeddedAndroidFonts } from "./androidSize";
import { prebuildProject, runAutolinking } from "./expoProject";

const androidDirectory = prebuildProject("android");
const mainDirectory = join(androidDirectory, "app/src/main");

async function readApplicationAttributes() {
  return (await readXml(mainDirectory, "AndroidManifest.xml")).manifest.application[0].$;
}

test("a release build has only Bluetooth, vibration and pre-Android-12 location permissions", async () => {
  const permissions = Object.entries(await mergePermissions(androidDirectory, "release"));
  const maxSdkVersions = permissions.map(([name, attributes]) => [
    name,
    attributes["android:maxSdkVersion"] ?? null,
  ]);

  assert.deepEqual(Object.fromEntries(maxSdkVersions), {
    ACCESS_COARSE_LOCATION: "30",
    ACCESS_FINE_LOCATION: "30",
    BLUETOOTH: "30",
    BLUETOOTH_ADMIN: "30",
    BLUETOOTH_CONNECT: null,
    BLUETOOTH_SCAN: null,
    VIBRATE: null,
  });
});

test("the scan permission is declared as never used for location", async () => {
  const { BLUETOOTH_SCAN } = await mergePermissions(androidDirectory, "release");

  assert.equal(BLUETOOTH_SCAN["android:usesPermissionFlags"], "neverForLocation");
});

test("a debug build keeps INTERNET for Metro", async () => {
  assert.ok("INTERNET" in (await mergePermissions(androidDirectory, "debug")));
});

test("backup is disabled", async () => {
  assert.equal((await readApplicationAttributes())["android:allowBackup"], "false");
});

for (const section of ["cloud-backup", "device-transfer"]) {
  test(`the ${section} rules exclude every storage domain`, async () => {
    const resourceName = (await readApplicationAttributes())["android:dataExtractionRules"];
    const rules = await readXml(mainDirectory, "res", `${resourceName.slice(1)}.xml`);

    assert.deepEqual(
      rules["data-extraction-rules"][section][0].exclude.map(({ $ }) => `${$.domain}:${$.path}`),
      ["root:.", "file:.", "database:.", "sharedpref:.", "external:."],
    );
  });
}

test("autolinking finds the bond module's class in its sources", () => {
  const { modules } = runAutolinking("resolve", "android");
  const [project] = modules.find(({ packageName }) => packageName === "bluetooth-bond").projects;
  const classPaths = project.modules.map(({ classifier }) => classifier.replaceAll(".", "/"));

  assert.deepEqual(classPaths, ["expo/modules/bluetoothbond/BluetoothBondModule"]);
  assert.deepEqual(globSync("**/*.kt", { cwd: join(project.sourceDir, "src/main/java") }), [
    `${classPaths[0]}.kt`,
  ]);
});

for (const fontFamily of [
  "Archivo-Medium",
  "Archivo-Bold",
  "Archivo-ExtraBold",
  "SpaceMono-Regular",
]) {
  test(`fontFamily ${fontFamily} is registered with the font of that name`, async () => {
    const [applicationPath] = globSync(join(mainDirectory, "java/**/MainApplication.kt"));
    const registration = new RegExp(`addCustomFont\\(this, "${fontFamily}", R\\.font\\.(\\w+)\\)`);
    const [, resourceName] = readFileSync(applicationPath, "utf8").match(registration);
    const family = await readXml(mainDirectory, "res/font", `${resourceName}.xml`);
    const fontResource = family["font-family"].font[0].$["app:font"];

    const font = openSync(join(mainDirectory, "res", `${fontResource.slice(1)}.ttf`));
    assert.equal(font.postscriptName, fontFamily);
  });
}

test("the icon font is embedded once", () => {
  const fileNames = getEmbeddedAndroidFonts(androidDirectory).map((path) => basename(path));

  assert.deepEqual(
    fileNames.filter((fileName) => fileName.startsWith("Material")),
    ["MaterialIcons.ttf"],
  );
});

test("the launcher icon has adaptive and monochrome layers", async () => {
  const icon = await readXml(mainDirectory, "res/mipmap-anydpi-v26/ic_launcher.xml");
  const { $, ...layers } = icon["adaptive-icon"];

  assert.deepEqual(Object.keys(layers), ["background", "foreground", "monochrome"]);
});

for (const [directory, expectedColor] of [
  ["values", "#F3F2EE"],
  ["values-night", "#0F1114"],
]) {
  test(`the splash background in ${directory} is ${expectedColor}`, async () => {
    const { resources } = await readXml(mainDirectory, "res", directory, "colors.xml");
    const color = resources.color.find(({ $ }) => $.name === "splashscreen_background");

    assert.equal(color._, expectedColor);
  });
}
