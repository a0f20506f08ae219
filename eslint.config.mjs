import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";

const SHIPPED_FILES = [
  "index.ts",
  "{app,components,constants,hooks,lib}/**/*.{ts,tsx}",
];
const BROWSER_GLOBALS = [
  "window",
  "document",
  "navigator",
  "localStorage",
  "location",
  "history",
];
const METHODS_MISSING_FROM_HERMES = [
  "toSorted",
  "groupBy",
  "Segmenter",
  "ListFormat",
  "RelativeTimeFormat",
];

const IMPORT_ZONES = [
  {
    target: [
      "./index.ts",
      "./app",
      "./components",
      "./constants",
      "./hooks",
      "./lib",
    ],
    from: ["./dev", "./tests", "./e2e", "./benchmarks"],
    message: "Shipped code must not import development code.",
  },
  {
    target: [
      "./app",
      "./components",
      "./hooks",
      "./dev",
      "./lib/*.ts",
      "./lib/!(native)/**",
    ],
    from: "./lib/native",
    message:
      "Only index.ts imports lib/native. Use the service that it passes in.",
  },
  {
    target: ["./components", "./hooks", "./lib"],
    from: "./app",
    message: "Imports run from app to components and hooks, then to lib.",
  },
  {
    target: "./lib",
    from: ["./components", "./hooks"],
    message: "Imports run from app to components and hooks, then to lib.",
  },
];

export default defineConfig([
  globalIgnores([
    "**/.expo",
    "**/dist",
    "android",
    "ios",
    "server",
    "dev/public",
    "test-results",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
      "no-restricted-properties": [
        "error",
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({
          property,
          message: "Not available in every Hermes build.",
        })),
      ],
    },
  },
  {
    files: ["lib/**"],
    ignores: ["lib/native/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react$|@?react-native|@?expo)",
              message:
                "lib runs without React Native. Add an adapter to lib/native.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["{app,components,hooks}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Take colours from constants/theme.ts.",
        },
      ],
    },
  },
]);
