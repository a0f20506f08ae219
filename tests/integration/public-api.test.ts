import { expect, test } from "vitest";

import { publicApi } from "./real-server";

const SYDNEY = { lat: -33.8688, lon: 151.2093 };
const PARRAMATTA = { lat: -33.815, lon: 151.0011 };
const MELBOURNE = { lat: -37.8136, lon: 144.9631 };

test("finds routes", async () => {
  const routes = await publicApi.findRoutes({ from: SYDNEY, to: PARRAMATTA });

  expect(routes[0].label).toBe("easy");
});

test("rejects a destination outside NSW with the server's code", async () => {
  const request = publicApi.findRoutes({ from: SYDNEY, to: MELBOURNE });

  await expect(request).rejects.toMatchObject({ code: "outside_nsw" });
});

test("searches places with URL syntax in the text", async () => {
  const places = await publicApi.searchPlaces({
    text: "#Parramatta?",
    near: SYDNEY,
  });

  expect(places[0].name).toBe("Parramatta");
});

test("downloads a badge's icon as bytes", async () => {
  const [badge] = await publicApi.listBadges();

  const bytes = await publicApi.downloadImage(badge.icon_url);

  expect(new TextDecoder().decode(bytes)).toContain("<svg");
});

test("lists no lessons after the latest cursor", async () => {
  const { cursor, all_lesson_ids } = await publicApi.listLessons(0);

  expect(await publicApi.listLessons(cursor)).toMatchObject({
    lessons: [],
    all_lesson_ids,
  });
});

test("accepts a usage report with an empty response", async () => {
  await expect(publicApi.reportUsage({ app_opened: 1 })).resolves.toBe("");
});
