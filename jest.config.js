const preset = require("jest-expo/jest-preset");

// These ship ES modules only, which Jest has to compile.
const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@shopify",
  "standard-navigation",
  "lucide-react-native",
  "supercluster",
  "kdbush",
  "d3-",
  "internmap",
];

module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.test.{ts,tsx}"],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  testEnvironment: "@shopify/react-native-skia/jestEnv.js",
  resolver: "react-native-worklets/jest/resolver",
  transform: {
    "\\.ttf$": "<rootDir>/test/font-transform.js",
    "\\.mjs$": preset.transform["\\.[jt]sx?$"],
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join("|")})`],
  testTimeout: 120_000,
};
