import { expect, test } from "vitest";

import { FakePhone } from "@/tests/support/fake-phone";
import {
  fillStorage,
  flushPromises,
  installFakeTimers,
} from "@/tests/support/sync-steps";

const HELMET_XML = '<svg viewBox="0 0 360 120"/>';
const HELMET_URL = "/images/helmet.svg?v=1";
const MANY_URLS = Array.from(
  { length: 20 },
  (_, index) => `/images/bell.png?v=${index}`,
);

installFakeTimers();

async function createPhone() {
  const phone = new FakePhone();
  phone.api.images
    .set("/images/helmet.svg", HELMET_XML)
    .set("/images/bell.png", "PNG");
  await phone.launchApp();
  return phone;
}

async function openImage({ core: { images } }, url) {
  await images.openImage(url);
  return images.store.getState()[url];
}

function syncImages(phone, urls, collectionName = "pictures") {
  return phone.core.images.syncCollection(collectionName, urls);
}

function listDownloads(phone) {
  return phone.api.listRequests("GET /images/").map(({ endpoint }) => endpoint);
}

test("opens an SVG, with its aspect ratio, after an offline launch", async () => {
  const phone = await createPhone();
  await syncImages(phone, [HELMET_URL]);

  phone.setOnline(false);
  await phone.launchApp();

  expect(await openImage(phone, HELMET_URL)).toEqual({
    kind: "svg",
    xml: HELMET_XML,
    aspectRatio: 3,
  });
});

test("opens a PNG as a file URI", async () => {
  const image = await openImage(await createPhone(), "/images/bell.png?v=1");

  expect(image).toEqual({
    kind: "bitmap",
    uri: expect.stringMatching(/^file:.*\.png$/),
  });
});

test("downloads an image once", async () => {
  const phone = await createPhone();

  await Promise.all([
    syncImages(phone, [HELMET_URL, HELMET_URL]),
    openImage(phone, HELMET_URL),
  ]);
  await phone.launchApp();
  await syncImages(phone, [HELMET_URL]);

  expect(listDownloads(phone)).toHaveLength(1);
});

test("sends at most four requests at a time", async () => {
  const phone = await createPhone();
  phone.api.holdResponses("GET /images/");

  MANY_URLS.forEach((url) => openImage(phone, url));
  await flushPromises();

  expect(listDownloads(phone)).toHaveLength(4);
});

test("downloads an opened image before the rest of its collection", async () => {
  const phone = await createPhone();
  const releaseImages = phone.api.holdResponses("GET /images/");
  void syncImages(phone, [...MANY_URLS, HELMET_URL]);
  await flushPromises();

  void openImage(phone, HELMET_URL);
  await flushPromises();
  releaseImages();
  await flushPromises();

  expect(listDownloads(phone).indexOf("GET /images/helmet.svg")).toBe(4);
});

test("removes the file of a version that is no longer used", async () => {
  const phone = await createPhone();
  await syncImages(phone, [HELMET_URL]);
  await phone.launchApp();

  phone.api.images.set("/images/helmet.svg", "version 2");
  await syncImages(phone, ["/images/helmet.svg?v=2"]);

  const contents = [...phone.fileStore.files.values()].map((bytes) =>
    Buffer.from(bytes).toString(),
  );
  expect(contents).toEqual(["version 2"]);
});

test("keeps a file that another collection uses", async () => {
  const phone = await createPhone();
  await syncImages(phone, [HELMET_URL], "first");
  await syncImages(phone, [HELMET_URL], "second");

  await syncImages(phone, [], "first");

  expect(phone.fileStore.files.size).toBe(1);
});

test("continues past an image that the server no longer has", async () => {
  const phone = await createPhone();

  await syncImages(phone, ["/images/deleted.svg?v=1", ...MANY_URLS]);

  expect(phone.fileStore.files.size).toBe(MANY_URLS.length);
});

test("stops after the first batch that cannot reach the server", async () => {
  const phone = await createPhone();
  phone.api.failRequests("GET /images/", "unreachable");

  await expect(syncImages(phone, MANY_URLS)).rejects.toMatchObject({
    code: "unreachable",
  });

  expect(listDownloads(phone)).toHaveLength(4);
});

test("replaces a missing image once it has been downloaded", async () => {
  const phone = await createPhone();
  phone.setOnline(false);
  expect(await openImage(phone, HELMET_URL)).toEqual({ kind: "missing" });

  phone.setOnline(true);
  await syncImages(phone, [HELMET_URL]);

  expect(phone.core.images.store.getState()[HELMET_URL].kind).toBe("svg");
});

test("downloads a corrupt SVG file again", async () => {
  const phone = await createPhone();
  await syncImages(phone, [HELMET_URL]);
  const [path] = phone.fileStore.files.keys();

  await phone.fileStore.write(path, "<html>Log in to Wi-Fi</html>");

  expect((await openImage(phone, HELMET_URL)).xml).toBe(HELMET_XML);
});

test("reports an image as missing if storage is full", async () => {
  const phone = await createPhone();
  await flushPromises();
  fillStorage(phone);

  expect(await openImage(phone, HELMET_URL)).toEqual({ kind: "missing" });
});

test.each([
  "https://example.com/images/a.svg",
  "//example.com/images/a.svg",
  "/images/../me.svg",
  "/images/a.gif",
])("sends no request for %s", async (url) => {
  const phone = await createPhone();
  await flushPromises();
  phone.api.requests.length = 0;

  await openImage(phone, url);

  expect(phone.api.requests).toEqual([]);
});
