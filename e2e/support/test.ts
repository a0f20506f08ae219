import { test as base, expect } from "@playwright/test";

export { expect };

export const test = base.extend({
  previewDevice: [{}, { option: true }],

  page: async ({ page, previewDevice }, provide) => {
    // Without Metro's socket, a file that is saved during a run does not reload the app.
    await page.routeWebSocket(/./, () => {});
    await page.addInitScript((state) => {
      localStorage["preview/device"] ??= JSON.stringify({ state, version: 0 });
    }, previewDevice);
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));

    await provide(page);

    expect(uncaughtErrors).toEqual([]);
  },
});
