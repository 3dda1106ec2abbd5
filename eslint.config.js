const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier");
const { defineConfig } = require("eslint/config");

const feature = (name) => `./src/features/${name}`;
const SCREENS = ["capture", "editor", "detail", "library", "map", "settings"].map(feature);

// From top to bottom. A layer imports only from the layers below it.
const LAYERS = [
  ["./src/Root.tsx", "./src/AppProviders.tsx"],
  ["./src/app"],
  [feature("navigation")],
  SCREENS,
  [feature("records")],
  [feature("stamp")],
  [feature("fix")],
  [feature("permissions")],
  ["./src/components"],
  ["./src/device"],
  ["./src/lib", "./src/constants"],
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: "Imports run one way: see docs/architecture.md.",
  })),
  ...SCREENS.map((target) => ({
    target,
    from: SCREENS.filter((other) => other !== target),
    message: "No screen imports another. Move what they share to a lower layer.",
  })),
  {
    target: ["./src", "./index.tsx"],
    from: ["./dev", "./test", "./bench"],
    message: "Stand-ins and test aids stay out of the app.",
  },
  {
    target: LAYERS.flat().filter((layer) => layer !== "./src/device"),
    from: "./src/device/phone",
    message: "Only entry points import the real adapters. Use useDevice().",
  },
];

module.exports = defineConfig([
  { ignores: ["dist", "**/.expo", "ios", "android", "test-results"] },
  expo,
  prettier,
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.tsx", "{src,dev,plugins}/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/device/phone/**", "**/__tests__/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          name: "@shopify/react-native-skia",
          allowTypeImports: true,
          message: "Drawing code is handed the Skia object.",
        },
      ],
    },
  },
]);
