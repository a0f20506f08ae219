import { pressButton } from "../support/preview";
import { getPlaceField, getRouteCards } from "../support/routes";
import { expect, test } from "../support/test";

test("a search for Melbourne shows the NSW-only message and no cards", async ({
  page,
}) => {
  const message = page.getByText(
    "Routes are available within New South Wales only.",
  );
  await page.goto("/");

  await pressButton(page, "Where to?");
  await getPlaceField(page, "Destination").fill("Melbourne");
  await expect(message).toBeVisible();
  await pressButton(page, "Find routes");

  await expect(page.getByText("Change destination")).toBeVisible();
  await expect(message).toBeVisible();
  await expect(getRouteCards(page)).toHaveCount(0);
});
