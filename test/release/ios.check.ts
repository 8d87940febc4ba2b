import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { test } from "node:test";
import plist from "@expo/plist";
import { openSync } from "fontkit";
import { prebuildProject, runAutolinking } from "./expoProject";

const iosDirectory = prebuildProject("ios");
const readProjectFile = (path: string) => readFileSync(join(iosDirectory, path), "utf8");
const infoPlist = plist.parse(readProjectFile("Busbar/Info.plist"));
const xcodeProject = readProjectFile("Busbar.xcodeproj/project.pbxproj");

test("the only permission texts are for Bluetooth and the development client", () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ["NSBluetoothAlwaysUsageDescription", "NSLocalNetworkUsageDescription"],
  );
});

test("a build phase strips the development client's permission text from release builds", () => {
  // The phase deletes the text only while it is the development client's own.
  assert.match(infoPlist.NSLocalNetworkUsageDescription, /^Expo Dev Launcher/);
  assert.match(xcodeProject, /Strip Local Network Keys for Release/);
});

test("the Bluetooth text names the devices that it is for", () => {
  assert.match(infoPlist.NSBluetoothAlwaysUsageDescription, /changeovers, inverters and pumps/);
});

test("the Bluetooth text is localized in French", () => {
  assert.match(
    readProjectFile("Busbar/Supporting/fr.lproj/InfoPlist.strings"),
    /"NSBluetoothAlwaysUsageDescription" = "Busbar utilise le Bluetooth/,
  );
  assert.match(xcodeProject, /fr\.lproj\/InfoPlist\.strings/);
});

test("there is no background mode", () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test("there is no entitlement, iCloud included", () => {
  assert.deepEqual(Object.keys(plist.parse(readProjectFile("Busbar/Busbar.entitlements"))), []);
});

test("stored data is excluded from backups", () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});

test("every font in UIAppFonts is a resource with the PostScript name that the app uses", () => {
  const { dependencies } = runAutolinking("react-native-config", "ios");
  const { podspecPath } = dependencies["@react-native-vector-icons/material-icons"].platforms.ios;
  const resourcePaths = [
    ...globSync(join(dirname(podspecPath), "fonts/*.ttf")),
    ...[...xcodeProject.matchAll(/path = "(.+?\.ttf)"/g)].map(([, path]) =>
      join(iosDirectory, path),
    ),
  ];
  const postScriptNames = infoPlist.UIAppFonts.map(
    (fileName) =>
      openSync(resourcePaths.find((path) => basename(path) === fileName)).postscriptName,
  );

  assert.deepEqual(postScriptNames.sort(), [
    "Archivo-Bold",
    "Archivo-ExtraBold",
    "Archivo-Medium",
    "MaterialIcons-Regular",
    "SpaceMono-Regular",
  ]);
});
