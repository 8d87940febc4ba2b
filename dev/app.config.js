const path = require("node:path");
const { getConfig } = require("expo/config");

const rootConfig = getConfig(path.dirname(__dirname), { skipPlugins: true }).exp;
const { name, slug, version, orientation, userInterfaceStyle, experiments } = rootConfig;

// Native projects are generated from the root config, so this one needs no plugins or icons.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
