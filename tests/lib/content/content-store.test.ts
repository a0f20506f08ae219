import { expect, test, vi } from "vitest";

import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";
import { createAppCore } from "@/lib/app-core";
import { BAY_RUN, FIRST_RIDE } from "@/tests/support/badge-fixtures";
import { createBadgeApi } from "@/tests/support/badge-steps";
import { createFakeServices } from "@/tests/support/create-fake-services";
import { FakePhone } from "@/tests/support/fake-phone";
import {
  fillStorage,
  flushPromises,
  installFakeTimers,
} from "@/tests/support/sync-steps";

const STORAGE_KEY = "v1/device/content/badges";

installFakeTimers();

async function launchPhone(badges = [FIRST_RIDE]) {
  const phone = new FakePhone(createBadgeApi(badges));
  phone.api.images.set("/images/icon.png", "PNG");
  await phone.launchApp();
  await flushPromises();
  return phone;
}

function getState(phone) {
  return phone.core.badgeDefinitions.store.getState();
}

function toggleOffAndOn(source) {
  source.setValue(false);
  source.setValue(true);
}

test.each([
  ["at launch", (phone) => phone.launchApp()],
  ["on reconnecting", (phone) => toggleOffAndOn(phone.services.connectivity)],
  [
    "on entering the foreground",
    (phone) => toggleOffAndOn(phone.services.lifecycle),
  ],
])("refreshes %s", async (_, triggerRefresh) => {
  const phone = await launchPhone();
  phone.api.badges = [BAY_RUN];

  await triggerRefresh(phone);
  await flushPromises();

  expect(getState(phone).content).toEqual([BAY_RUN]);
});

test("downloads nothing in a background launch", async () => {
  const services = createFakeServices({
    lifecycle: new FakeBooleanSource(false),
  });

  createAppCore(services);
  await flushPromises();

  expect(services.http.listRequests("GET /badges")).toEqual([]);
});

test("launches with the cached copy while the server is slow", async () => {
  const phone = await launchPhone();
  phone.api.holdResponses("GET /badges");

  await phone.launchApp();

  expect(getState(phone).content).toEqual([FIRST_RIDE]);
});

test("keeps the content when a refresh fails", async () => {
  const phone = await launchPhone();
  phone.api.failRequests("GET /badges", "unreachable");

  await phone.core.badgeDefinitions.refreshContent();

  expect(getState(phone)).toEqual({ content: [FIRST_RIDE], hasFailed: true });
});

test("retries a failed refresh by itself", async () => {
  const phone = await launchPhone();
  phone.api.badges = [BAY_RUN];
  phone.api.failRequests(
    "GET /badges",
    { status: 503, code: "service_unavailable" },
    { count: 1 },
  );
  await phone.core.badgeDefinitions.refreshContent();

  await vi.advanceTimersByTimeAsync(2000);

  expect(getState(phone)).toEqual({ content: [BAY_RUN], hasFailed: false });
});

test("keeps the identity of unchanged content", async () => {
  const phone = await launchPhone();
  const { content } = getState(phone);

  await phone.core.badgeDefinitions.refreshContent();

  expect(getState(phone).content).toBe(content);
});

test("uses new content that full storage cannot hold", async () => {
  const phone = await launchPhone();
  fillStorage(phone);
  phone.api.badges = [BAY_RUN];

  await phone.core.badgeDefinitions.refreshContent();

  expect(getState(phone)).toEqual({ content: [BAY_RUN], hasFailed: false });
});

test.each([
  ["truncated JSON", "[{", null],
  ["JSON of another shape", "{}", null],
  ["format v1", JSON.stringify([BAY_RUN]), [BAY_RUN]],
])(
  "launches offline with a cached copy in %s",
  async (_, storedText, expectedContent) => {
    const phone = await launchPhone();
    phone.setOnline(false);
    await phone.keyValueStore.setItem(STORAGE_KEY, storedText);

    await phone.launchApp();

    expect(getState(phone).content).toEqual(expectedContent);
  },
);

test("downloads the content's images before any screen opens them", async () => {
  const phone = await launchPhone([
    { ...FIRST_RIDE, icon_url: "/images/icon.png?v=1" },
    BAY_RUN,
  ]);

  expect(phone.fileStore.files.size).toBe(1);
});
