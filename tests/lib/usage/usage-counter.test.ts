import { expect, test } from "vitest";

import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";
import { createAppCore } from "@/lib/app-core";
import { createFakeServices } from "@/tests/support/create-fake-services";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import { flushPromises, installFakeTimers } from "@/tests/support/sync-steps";

const LAUNCH_REPORT = { app_opened: 1 };

installFakeTimers();

function listReports(api) {
  return api.listRequests("POST /stats").map(({ body }) => body.counts);
}

async function reopenApp(phone) {
  phone.services.lifecycle.setValue(false);
  phone.services.lifecycle.setValue(true);
  await flushPromises();
}

test("reports a signed-in rider's counts with no token or id", async () => {
  const phone = await createSignedInPhone();
  phone.core.usage.countEvent("ride_saved");
  phone.core.usage.countEvent("ride_saved");

  await reopenApp(phone);

  expect(phone.api.listRequests("POST /stats").at(-1)).toEqual({
    endpoint: "POST /stats",
    body: { counts: { ride_saved: 2 } },
    authorization: undefined,
  });
});

test("does not count a background launch as an opening", async () => {
  const services = createFakeServices({
    lifecycle: new FakeBooleanSource(false),
  });

  createAppCore(services);
  await flushPromises();

  expect(listReports(services.http)).toEqual([]);
});

test("counts a return to the foreground only after 30 minutes", async () => {
  const phone = await createSignedInPhone();

  await reopenApp(phone);
  phone.clockOffsetMs = 30 * 60_000;
  await reopenApp(phone);

  expect(listReports(phone.api)).toEqual([LAUNCH_REPORT, { app_opened: 1 }]);
});

test("keeps offline counts across a relaunch", async () => {
  const phone = await createSignedInPhone();
  phone.setOnline(false);
  phone.core.usage.countEvent("ride_started");
  await flushPromises();
  await phone.launchApp();

  phone.setOnline(true);
  await flushPromises();

  expect(listReports(phone.api).at(-1)).toMatchObject({ ride_started: 1 });
});

test("sends an event counted during a report in the next one", async () => {
  const phone = await createSignedInPhone();
  const releaseResponses = phone.api.holdResponses("POST /stats");
  phone.core.usage.countEvent("ride_saved");
  await reopenApp(phone);

  phone.core.usage.countEvent("ride_saved");
  releaseResponses();
  await reopenApp(phone);

  expect(listReports(phone.api)).toEqual([
    LAUNCH_REPORT,
    { ride_saved: 1 },
    { ride_saved: 1 },
  ]);
});

test("does not repeat a refused report", async () => {
  const phone = await createSignedInPhone();
  phone.api.failRequests("POST /stats", { status: 422 });
  phone.core.usage.countEvent("ride_saved");

  await reopenApp(phone);
  await reopenApp(phone);

  expect(listReports(phone.api)).toEqual([LAUNCH_REPORT, { ride_saved: 1 }]);
});
