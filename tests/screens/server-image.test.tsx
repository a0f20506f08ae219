import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { render } from "expo-router/testing-library";
import { Text } from "react-native";
import { Circle, Text as SvgText } from "react-native-svg";

import { AppProviders } from "@/components/shell/app-providers";
import { ServerImage } from "@/components/ui/server-image";
import { createAppCore } from "@/lib/app-core";
import { createFakeServices } from "@/tests/support/create-fake-services";

const IMAGES = {
  "wheel.svg": '<svg viewBox="0 0 300 100"><circle r="40"/></svg>',
  "sign.svg":
    '<svg viewBox="0 0 1 1"><g><text>Stop &amp; look &lt;1&#160;m</text></g></svg>',
  "unparsable.svg": '<svg viewBox="0 0 1 1"><g></svg>',
  "unrenderable.svg": '<svg viewBox="0 0 1 1"><polygon points="7"/></svg>',
  "photo.jpg": "JPEG",
};

async function renderImage(name) {
  const services = createFakeServices();
  if (name in IMAGES) services.http.images.set(`/images/${name}`, IMAGES[name]);
  const core = createAppCore(services);
  render(
    <AppProviders services={services} core={core}>
      <ServerImage
        url={`/images/${name}?v=1`}
        label="A wheel"
        fallback={<Text>Fallback</Text>}
      />
    </AppProviders>,
  );
  await act(() => core.ready);
}

function queryFallback() {
  return screen.queryByText("Fallback", { includeHiddenElements: true });
}

test("draws an SVG", async () => {
  await renderImage("wheel.svg");

  expect(screen.UNSAFE_getByType(Circle).props.r).toBe(40);
});

test("decodes the character references in an SVG's text", async () => {
  await renderImage("sign.svg");

  expect(screen.UNSAFE_getByType(SvgText).props.children).toEqual([
    "Stop & look <1\u00a0m",
  ]);
});

test("takes the aspect ratio of an SVG", async () => {
  await renderImage("wheel.svg");

  expect(screen.getByRole("img", { name: "A wheel" })).toHaveStyle({
    aspectRatio: 3,
  });
});

test("takes the aspect ratio of a JPEG once it is decoded", async () => {
  await renderImage("photo.jpg");

  fireEvent(screen.UNSAFE_getByType(Image), "load", {
    source: { width: 400, height: 800 },
  });

  expect(screen.getByRole("img")).toHaveStyle({ aspectRatio: 0.5 });
});

test.each(["deleted.svg", "unparsable.svg"])(
  "draws the fallback for %s",
  async (name) => {
    await renderImage(name);

    expect(queryFallback()).toBeOnTheScreen();
  },
);

test("draws the fallback for an SVG element that throws", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});

  await renderImage("unrenderable.svg");
  logError.mockRestore();

  expect(queryFallback()).toBeOnTheScreen();
});

test("draws the fallback for a JPEG that cannot be decoded", async () => {
  await renderImage("photo.jpg");

  fireEvent(screen.UNSAFE_getByType(Image), "error");

  expect(queryFallback()).toBeOnTheScreen();
});

test("keeps the alternative text of a missing image", async () => {
  await renderImage("deleted.svg");

  expect(screen.getByRole("img", { name: "A wheel" })).toBeVisible();
});
