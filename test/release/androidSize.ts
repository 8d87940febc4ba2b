import { globSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { exportBundle, getAndroidLibraryDirectories, prebuildProject } from "./expoProject";

function sumFileSizes(paths: string[]) {
  return paths.reduce((totalBytes, path) => totalBytes + statSync(path).size, 0);
}

/** Returns the fonts that the app's own resources and its libraries put into a release build. */
export function getEmbeddedAndroidFonts(androidDirectory: string) {
  const patterns = [join(androidDirectory, "app"), ...getAndroidLibraryDirectories()].flatMap(
    (directory) => [
      join(directory, "src/{main,release}/**/*.{ttf,otf}"),
      // An icon package's Gradle task copies this directory into the app's assets.
      join(directory, "../fonts/*.ttf"),
    ],
  );
  return globSync(patterns);
}

/** Measures what the project adds to an Android build besides native code. */
export function measureAndroidSize(exportDirectory = exportBundle("android")) {
  const metadata = JSON.parse(readFileSync(join(exportDirectory, "metadata.json"), "utf8"));
  const { bundle, assets } = metadata.fileMetadata.android;
  const assetPaths = new Set<string>(
    assets.map(({ path }: { path: string }) => join(exportDirectory, path)),
  );

  const bytecodeBytes = sumFileSizes([join(exportDirectory, bundle)]);
  const assetBytes = sumFileSizes([...assetPaths]);
  const fontBytes = sumFileSizes(getEmbeddedAndroidFonts(prebuildProject("android")));
  const totalBytes = bytecodeBytes + assetBytes + fontBytes;
  return { bytecodeBytes, assetBytes, fontBytes, totalBytes };
}
