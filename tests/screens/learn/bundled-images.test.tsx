import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { afterEach, expect, jest, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";

import { SvgDocument } from "@/components/ui/svg-document";

const IMAGE_DIRECTORY = "server/wattleway/content/images";
const SHAPE_TAG_PATTERN = /<(path|rect|circle|ellipse|text)\b/g;
const NATIVE_SHAPE_PATTERN = /^RNSVG(Path|Rect|Circle|Ellipse|Text)$/;

afterEach(() => jest.restoreAllMocks());

test.each(readdirSync(IMAGE_DIRECTORY))(
  "react-native-svg creates every shape of %s",
  (fileName) => {
    const xml = readFileSync(join(IMAGE_DIRECTORY, fileName), "utf8");
    // The library logs an invalid colour or transform, and draws without it.
    const warningSpy = jest.spyOn(console, "warn");
    const errorSpy = jest.spyOn(console, "error");

    render(<SvgDocument xml={xml} />);

    const shapes = screen.root.findAll(
      ({ type }) => typeof type === "string" && NATIVE_SHAPE_PATTERN.test(type),
    );
    expect(shapes.length).toBe(xml.match(SHAPE_TAG_PATTERN).length);
    expect([...warningSpy.mock.calls, ...errorSpy.mock.calls]).toEqual([]);
  },
);
