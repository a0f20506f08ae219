import { createHash } from "node:crypto";

import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { fireEvent, render, screen } from "@testing-library/react-native";
import {
  AppleAuthenticationButtonStyle,
  signInAsync,
} from "expo-apple-authentication";
import { Platform } from "react-native";

import { appleSignIn } from "@/lib/native/sign-in/apple-sign-in";
import { createGoogleSignIn } from "@/lib/native/sign-in/google-sign-in";
import { selectPlatformSignIn } from "@/lib/native/sign-in/select-platform-sign-in";

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  AppleAuthenticationButton: "AppleAuthenticationButton",
  signInAsync: jest.fn(),
}));

jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest("hex"),
  };
});

jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const WEB_CLIENT_ID = "web-client-id";

beforeEach(() => {
  jest.clearAllMocks();
  signInAsync.mockResolvedValue({ identityToken: "apple-token" });
  GoogleSignin.signIn.mockResolvedValue({
    type: "success",
    data: { idToken: "google-token" },
  });
  GoogleSignin.signOut.mockResolvedValue(null);
});

describe("selectPlatformSignIn", () => {
  test("selects Apple on iOS and Google on Android", () => {
    expect(selectPlatformSignIn(WEB_CLIENT_ID).provider).toBe(
      Platform.select({ ios: "apple", android: "google" }),
    );
  });

  test("selects nothing on Android when the client id is empty", () => {
    expect(selectPlatformSignIn("")).toBe(
      Platform.OS === "ios" ? appleSignIn : null,
    );
  });
});

describe("Apple", () => {
  test("returns the identity token", async () => {
    expect(await appleSignIn.requestCredential()).toMatchObject({
      provider: "apple",
      id_token: "apple-token",
    });
  });

  test("gives Apple the SHA-256 digest of the nonce that it returns", async () => {
    const { nonce } = await appleSignIn.requestCredential();

    expect(signInAsync.mock.lastCall[0].nonce).toBe(
      createHash("sha256").update(nonce).digest("hex"),
    );
  });

  test("uses a new nonce for each request", async () => {
    const first = await appleSignIn.requestCredential();
    const second = await appleSignIn.requestCredential();

    expect(second.nonce).not.toBe(first.nonce);
  });

  test("returns null when the dialog is cancelled", async () => {
    signInAsync.mockRejectedValue(
      Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }),
    );

    expect(await appleSignIn.requestCredential()).toBeNull();
  });

  test("rejects when the dialog fails", async () => {
    const error = Object.assign(new Error(), { code: "ERR_REQUEST_FAILED" });
    signInAsync.mockRejectedValue(error);

    await expect(appleSignIn.requestCredential()).rejects.toBe(error);
  });

  test("uses the white button in the dark scheme", () => {
    render(<appleSignIn.ProviderButton scheme="dark" onPress={jest.fn()} />);

    expect(screen.root).toHaveProp(
      "buttonStyle",
      AppleAuthenticationButtonStyle.WHITE,
    );
  });

  test("reports a press of the button", () => {
    const onPress = jest.fn();
    render(<appleSignIn.ProviderButton scheme="light" onPress={onPress} />);

    fireEvent.press(screen.root);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe("Google", () => {
  const googleSignIn = createGoogleSignIn(WEB_CLIENT_ID);

  test("returns an id token for the web client", async () => {
    const credential = await googleSignIn.requestCredential();

    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: WEB_CLIENT_ID,
    });
    expect(credential).toEqual({
      provider: "google",
      id_token: "google-token",
    });
  });

  test("returns null when the dialog is cancelled", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });

    expect(await googleSignIn.requestCredential()).toBeNull();
  });

  test("ends Google's session, so that the next sign-in shows the account picker", async () => {
    await googleSignIn.requestCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test("rejects when Google returns no id token", async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: "success",
      data: { idToken: null },
    });

    await expect(googleSignIn.requestCredential()).rejects.toThrow(
      WEB_CLIENT_ID,
    );
  });

  test("rejects on a phone with no Play services", async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce(
      new Error("Play services not available"),
    );

    await expect(googleSignIn.requestCredential()).rejects.toThrow(
      "Play services",
    );
  });
});
