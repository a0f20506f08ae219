import { openTab } from "./support/preview";
import { expect, test } from "./support/test";

const TABS = [
  { name: "Awards", url: "/awards", firstText: "Start your collection" },
  { name: "Learn", url: "/learn", firstText: "Start here" },
];

for (const { name, url, firstText } of TABS) {
  test(`a tap on the selected ${name} tab scrolls to the top`, async ({
    page,
  }) => {
    await page.goto(url);
    const firstCard = page.getByText(firstText);
    await firstCard.hover();
    await page.mouse.wheel(0, 600);
    await expect(firstCard).not.toBeInViewport();

    await openTab(page, name);

    await expect(firstCard).toBeInViewport();
  });
}
