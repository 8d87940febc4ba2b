import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const PROJECT_DIRECTORY = join(__dirname, "../..");

const PREBUILD_INPUTS = ["package.json", "app.config.ts", "assets", "modules", "plugins"];

/** The directory is deleted when the process exits. */
function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "busbar-release-"));
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function runTool(name: string, args: string[], workingDirectory = PROJECT_DIRECTORY) {
  return execFileSync(join(PROJECT_DIRECTORY, "node_modules/.bin", name), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** Generates the native project in a temporary copy, and returns its directory. */
export function prebuildProject(platform: "android" | "ios") {
  const copyDirectory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, input), join(copyDirectory, input), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, "node_modules"), join(copyDirectory, "node_modules"));
  runTool("expo", ["prebuild", "--no-install", "--platform", platform], copyDirectory);
  return join(copyDirectory, platform);
}

/** Exports the release entry with source maps, and returns the output directory. */
export function exportBundle(platform: "android" | "ios") {
  const outputDirectory = createTemporaryDirectory();
  runTool("expo", [
    "export",
    "--platform",
    platform,
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);
  return outputDirectory;
}

/** `resolve` lists the Expo modules, and `react-native-config` the other native packages. */
export function runAutolinking(
  command: "resolve" | "react-native-config",
  platform: "android" | "ios",
) {
  return JSON.parse(
    runTool("expo-modules-autolinking", [command, "--platform", platform, "--json"]),
  );
}

interface GradleProject {
  sourceDir: string;
}

/** Returns the Gradle project directory of every library that the Android build links. */
export function getAndroidLibraryDirectories(): string[] {
  const { modules }: { modules: { projects?: GradleProject[] }[] } = runAutolinking(
    "resolve",
    "android",
  );
  const {
    dependencies,
  }: { dependencies: Record<string, { platforms: { android: GradleProject } }> } = runAutolinking(
    "react-native-config",
    "android",
  );
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
    { sourceDir: join(PROJECT_DIRECTORY, "node_modules/react-native/ReactAndroid") },
  ];
  return [...new Set(projects.map((project) => project.sourceDir))];
}
