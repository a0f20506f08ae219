import { expect } from "@playwright/test";

import { openTab, pressButton } from "./preview";

export function getCelebration(page) {
  return page.getByRole("alertdialog", { name: /new badge/i });
}

/** Waits for the celebration, checks that it shows each of `badgeNames`, and closes it. */
export async function dismissCelebration(page, badgeNames = []) {
  const celebration = getCelebration(page);
  for (const name of badgeNames) {
    await expect(celebration.getByText(name, { exact: true })).toBeVisible();
  }
  await pressButton(celebration, "You beauty!");
  await expect(celebration).toBeHidden();
}

/** Opens Awards, and checks that it lists `badgeName` as earned. */
export async function expectEarnedBadge(page, badgeName) {
  await openTab(page, "Awards");
  await expect(
    page.getByRole("button", { name: `${badgeName}, earned` }),
  ).toBeVisible();
}
