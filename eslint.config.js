const reactNativeConfig = require("@react-native/eslint-config/flat");
const i18next = require("eslint-plugin-i18next");
const { createNodeResolver, importX } = require("eslint-plugin-import-x");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

/** A layer imports only from the layers after it. */
const LAYERS = [
  "app",
  "navigation",
  "features",
  "components",
  "hooks",
  "theme",
  "atoms",
  "core",
  "models",
];
const FEATURES = [
  "alarms",
  "onboarding",
  "records",
  "session",
  "settings",
  "timer",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: `src/${layer} must not import from a higher layer.`,
}));
const featureZones = FEATURES.map((feature) => ({
  target: `src/features/${feature}`,
  from: "src/features",
  except: [`./${feature}`],
  message: "A feature must not import another feature.",
}));
const toolingZone = {
  target: ["src", "index.js"],
  from: ["bench", "dev", "e2e", "scripts", "test"],
  message: "The app must not import development tooling.",
};

const adapterImports = {
  group: ["**/adapters/**"],
  message: "Only index.js imports the native adapters. Use Services.",
};
const reactImports = {
  regex: "^(react|react-native|react-i18next|jotai)$",
  message: "src/core and src/models must not depend on React.",
};

module.exports = [
  { ignores: ["android/", "ios/", "coverage/", "output/", "vendor/"] },
  ...reactNativeConfig,
  {
    plugins: { "import-x": importX, "simple-import-sort": simpleImportSort },
    settings: {
      "import-x/resolver-next": [
        createNodeResolver({ extensions: [".ts", ".tsx", ".js", ".json"] }),
      ],
    },
    rules: {
      curly: "error",
      "import-x/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, toolingZone] },
      ],
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": "error",
      "no-restricted-imports": ["error", { patterns: [adapterImports] }],
    },
  },
  {
    files: ["src/{core,models}/**/*.ts"],
    ignores: ["src/core/platform/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [adapterImports, reactImports] },
      ],
    },
  },
  {
    files: ["test/**/*.{ts,tsx}"],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*"] }],
    },
  },
];
