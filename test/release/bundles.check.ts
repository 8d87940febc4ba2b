import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { measureAndroidSize } from "./androidSize";
import { exportBundle } from "./expoProject";

const MAX_ANDROID_BYTES = 5_000_000;

const exportDirectories = { android: exportBundle("android"), ios: exportBundle("ios") };

function readJson(path: string) {
  return JSON.parse(readFileSync(path, "utf8"));
}

for (const [platform, exportDirectory] of Object.entries(exportDirectories)) {
  const sources: string[] = globSync(join(exportDirectory, "**/*.map")).flatMap(
    (path) => readJson(path).sources,
  );

  test(`the ${platform} bundle contains the ble-plx transport`, () => {
    assert.ok(sources.includes("/src/infrastructure/ble/blePlxTransport.ts"));
  });

  test(`the ${platform} bundle contains no development or test code`, () => {
    const pattern = /^\/(dev|test|e2e|scripts)\/|\/__tests__\/|\/node_modules\/react-native-web\//;

    assert.deepEqual(
      sources.filter((source) => pattern.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle loads no font at run time`, () => {
    const { assets } = readJson(join(exportDirectory, "metadata.json")).fileMetadata[platform];

    assert.deepEqual(
      assets.filter(({ ext }) => ext === "ttf" || ext === "otf"),
      [],
    );
  });
}

test("Android bytecode, assets and embedded fonts take at most 5.0 MB", (context) => {
  const size = measureAndroidSize(exportDirectories.android);
  context.diagnostic(JSON.stringify(size));

  assert.ok(
    size.totalBytes <= MAX_ANDROID_BYTES,
    `totalBytes must be at most ${MAX_ANDROID_BYTES}, received ${size.totalBytes}`,
  );
});
