import { expect, test } from "vitest";

import { createSignedInPhone } from "@/tests/support/fake-phone";

function getProgress({ rider }) {
  return rider.lessonProgress.store.getState().records.get("helmets");
}

test("raises the score and keeps the first date after a better pass", async () => {
  const phone = await createSignedInPhone();
  await phone.rider.lessonProgress.recordPass("helmets", 80);
  const { completed_at } = getProgress(phone);
  phone.clockOffsetMs = 86_400_000;

  await phone.rider.lessonProgress.recordPass("helmets", 100);

  expect(getProgress(phone)).toMatchObject({ completed_at, best_score: 100 });
});

test("keeps the best score after a worse pass", async () => {
  const phone = await createSignedInPhone();
  await phone.rider.lessonProgress.recordPass("helmets", 100);

  await phone.rider.lessonProgress.recordPass("helmets", 80);

  expect(getProgress(phone).best_score).toBe(100);
});

test("drops the queued pass of a lesson that an editor has deleted", async () => {
  const phone = await createSignedInPhone();
  phone.api.failRequests("PUT /progress", { status: 404, code: "not_found" });

  await phone.rider.lessonProgress.recordPass("helmets", 80);
  await phone.syncNow();

  expect(phone.queueEntries).toEqual([]);
});
