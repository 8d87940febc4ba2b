/** The layers of src/, each with the layers that it may import. */
const ALLOWED_LAYERS = {
  domain: [],
  services: ["domain"],
  infrastructure: ["domain"],
  composition: ["domain", "services"],
  "design-system": [],
  i18n: ["domain"],
  components: ["domain", "services", "composition", "design-system", "i18n"],
  screens: ["domain", "composition", "design-system", "i18n", "components"],
};

function createLayerRule([layer, allowedLayers]) {
  return {
    name: `${layer}-imports`,
    from: { path: `^src/${layer}/` },
    to: { path: "^src/", pathNot: `^src/(${[layer, ...allowedLayers].join("|")})/` },
  };
}

function createPackageRule(layer, packages) {
  return {
    name: `${layer}-packages`,
    from: { path: `^src/${layer}/` },
    to: { path: "^node_modules/", pathNot: `^node_modules/(${packages.join("|")})/` },
  };
}

const rules = [
  ...Object.entries(ALLOWED_LAYERS).map(createLayerRule),
  createPackageRule("domain", ["zod"]),
  createPackageRule("services", ["zod", "zustand", "mitt"]),
  { name: "no-cycle", from: {}, to: { circular: true } },
  { name: "no-unresolved-import", from: {}, to: { couldNotResolve: true } },
  {
    name: "components-get-services-from-composition",
    from: { path: "^src/components/" },
    to: { path: "^src/services/", dependencyTypesNot: ["type-only"] },
  },
  {
    name: "infrastructure-only-from-entry-points",
    from: { pathNot: "^(index\\.ts|dev/session\\.ts|src/infrastructure/)" },
    to: { path: "^src/infrastructure/" },
  },
  {
    name: "ble-plx-only-in-its-adapter",
    from: { pathNot: "^src/infrastructure/ble/" },
    to: { path: "^node_modules/react-native-ble-plx/" },
  },
  {
    name: "release-without-development-code",
    from: { path: "^(index\\.ts|src/)" },
    to: { path: "^(dev|test|e2e|benchmarks)/" },
  },
  {
    name: "release-without-development-packages",
    from: { path: "^(index\\.ts|src/)" },
    to: { dependencyTypes: ["npm-dev"], pathNot: "^node_modules/@types/" },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "__tests__|^dev/(dist|\\.expo)/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default", "types"],
    },
  },
};
