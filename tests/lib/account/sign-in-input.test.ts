import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  extractEmailCode,
  isPlausibleEmail,
} from "@/lib/account/sign-in-input";

describe("isPlausibleEmail", () => {
  test.each(["rider@example.com", "o'rider+bike@mail.example.com.au"])(
    "accepts %j",
    (email) => {
      expect(isPlausibleEmail(email)).toBe(true);
    },
  );

  test.each([
    "rider",
    "rider@example",
    "rider@example,com",
    "rider@example..com",
    "a rider@example.com",
  ])("rejects %j", (email) => {
    expect(isPlausibleEmail(email)).toBe(false);
  });
});

describe("extractEmailCode", () => {
  test.each([
    ["012", "012"],
    ["123 456", "123456"],
    [" 123-456\n", "123456"],
    ["1234567", "123456"],
    ["For 10 minutes, your code is 654321.", "654321"],
  ])("reads %j as %j", (text, expectedCode) => {
    expect(extractEmailCode(text)).toBe(expectedCode);
  });

  test("returns at most six digits for any text", () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(extractEmailCode(text)).toMatch(/^\d{0,6}$/);
      }),
      { seed: 1 },
    );
  });
});
