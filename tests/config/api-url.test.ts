import { afterEach, expect, test, vi } from "vitest";

afterEach(() => void vi.unstubAllEnvs());

async function loadConfig(mode, apiUrl) {
  vi.stubEnv("NODE_ENV", mode);
  vi.stubEnv("EXPO_PUBLIC_API_URL", apiUrl);
  vi.resetModules();
  return (await import("@/app.config")).default;
}

test.each([undefined, "http://api.example.com", "api.example.com"])(
  "a release build refuses EXPO_PUBLIC_API_URL=%s",
  async (apiUrl) => {
    await expect(loadConfig("production", apiUrl)).rejects.toThrow(
      "must be an https:// URL",
    );
  },
);

test.each([
  ["production", "https://api.example.com"],
  ["development", "http://127.0.0.1:8000"],
])("a %s build accepts EXPO_PUBLIC_API_URL=%s", async (mode, apiUrl) => {
  expect(await loadConfig(mode, apiUrl)).toMatchObject({ name: "Wattleway" });
});
