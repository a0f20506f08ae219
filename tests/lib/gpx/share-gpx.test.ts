import { expect, test } from "vitest";

import { createAppCore } from "@/lib/app-core";
import { shareGpx } from "@/lib/gpx/share-gpx";
import { createFakeServices } from "@/tests/support/create-fake-services";
import { signIn } from "@/tests/support/sign-in";

const FILE = { name: "ride.gpx", text: "<gpx/>" };

function listStoredExports({ fileStore }) {
  return [...fileStore.files].filter(([path]) => path.endsWith(".gpx"));
}

test("shares the stored file with the GPX media type", async () => {
  const services = createFakeServices();

  await shareGpx(services, FILE, undefined);

  const [[path, text]] = listStoredExports(services);
  expect(text).toBe(FILE.text);
  expect(services.sharing.sharedFiles).toEqual([
    {
      uri: `file:///${path}`,
      name: "ride.gpx",
      mimeType: "application/gpx+xml",
    },
  ]);
});

test("keeps only the latest export", async () => {
  const services = createFakeServices();

  await shareGpx(services, FILE, undefined);
  await shareGpx(services, { name: "later.gpx", text: "later" }, undefined);

  expect(listStoredExports(services).map(([, text]) => text)).toEqual([
    "later",
  ]);
});

test("account deletion removes the rider's export", async () => {
  const services = createFakeServices();
  const core = createAppCore(services);
  await shareGpx(services, FILE, (await signIn(core)).id);

  await core.session.deleteAccount();

  expect(listStoredExports(services)).toEqual([]);
});
