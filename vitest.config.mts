import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    env: { TZ: "Australia/Sydney" },
    testTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: "logic", include: ["tests/{lib,config}/**/*.test.ts"] },
      },
      {
        extends: true,
        test: {
          name: "integration",
          include: ["tests/integration/**/*.test.ts"],
          globalSetup: "tests/integration/global-setup.ts",
        },
      },
    ],
  },
});
