// Exports the iOS and Android bundles, and fails if either contains development code.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { EXPO_ENVIRONMENT } from "./expo-environment";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "dist";
const ENTRY_SOURCE = "/index.ts";
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|tests|e2e|benchmarks|node_modules\/(maplibre-gl|react-native-web))\//;

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(
    OUTPUT_DIRECTORY,
    "_expo/static/js",
    platform,
  );
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8"))
          .sources,
    );
}

function checkBundle(platform: string): void {
  const sources = listBundledSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `platform=${platform} source map does not list ${ENTRY_SOURCE}, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `platform=${platform} bundle contains development code: ${developmentSources.join(", ")}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none of them development code`,
  );
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions =
  process.platform === "linux" && process.arch === "arm64"
    ? ["--no-bytecode"]
    : [];

execFileSync(
  "expo",
  [
    "export",
    "--source-maps",
    "external",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...bytecodeOptions,
  ],
  {
    stdio: "inherit",
    env: {
      EXPO_PUBLIC_API_URL: "https://api.example.com",
      ...process.env,
      ...EXPO_ENVIRONMENT,
    },
  },
);
PLATFORMS.forEach(checkBundle);
