import { launchSignedIn } from "../support/account";
import { findRoutes, getRouteCards } from "../support/routes";
import { expect, test } from "../support/test";

test("a beginner in Sydney who searches for Parramatta has the easy card highlighted", async ({
  page,
}) => {
  await launchSignedIn(page, { profile: { ability: "beginner" } });

  await findRoutes(page, "Parramatta");

  expect(await getRouteCards(page).count()).toBeLessThanOrEqual(3);
  await expect(page.getByRole("radio", { checked: true })).toHaveAccessibleName(
    /^Easy, Beginner, Suits you/,
  );
});
