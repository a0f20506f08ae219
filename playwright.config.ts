import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";
import which from "which";

import { EXPO_ENVIRONMENT } from "./dev/scripts/expo-environment";
import {
  API_URL,
  DATABASE_URL,
  IS_USING_DEV_SERVERS,
  PREVIEW_URL,
} from "./e2e/support/servers";

const SCREENSHOT_DEVICES = [
  { name: "390x844", phoneName: "standard", textScale: 1 },
  { name: "320x568", phoneName: "small", textScale: 1 },
];

const screenshotProjects = [
  ...SCREENSHOT_DEVICES.flatMap(({ name, ...previewDevice }) =>
    (["light", "dark"] as const).map((colorScheme) => ({
      name: `screenshots-${name}-${colorScheme}`,
      use: { colorScheme, previewDevice },
    })),
  ),
  {
    name: "screenshots-large-text",
    use: { previewDevice: { phoneName: "standard", textScale: 2 } },
  },
];

const testServers: PlaywrightTestConfig["webServer"] = [
  {
    command: `.venv/bin/python -m dev.main --port ${new URL(API_URL).port} --reset-database`,
    cwd: "server",
    env: { DATABASE_URL },
    url: `${API_URL}/health`,
    // The first start builds the road network.
    timeout: 900_000,
  },
  {
    command: `expo start dev --web --localhost --port ${new URL(PREVIEW_URL).port}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
    url: PREVIEW_URL,
    timeout: 300_000,
  },
];

export default defineConfig<{ previewDevice: object }>({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 900, height: 900 },
    locale: "en-AU",
    timezoneId: "Australia/Sydney",
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: ["--disable-quic"],
    },
  },
  projects: [
    {
      name: "e2e",
      testDir: "e2e",
      testIgnore: ["benchmarks/**", "screenshots/**"],
    },
    { name: "benchmark", testDir: "e2e/benchmarks", fullyParallel: false },
    ...screenshotProjects.map(({ name, use }) => ({
      name,
      testDir: "e2e/screenshots",
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
  webServer: IS_USING_DEV_SERVERS ? [] : testServers,
});
