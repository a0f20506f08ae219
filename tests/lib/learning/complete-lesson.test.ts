import { describe, expect, test, vi } from "vitest";

import { completeLesson } from "@/lib/learning/complete-lesson";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import { fillStorage, installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

const PASS = { lessonId: "helmets", scorePercent: 80 };

describe("completeLesson", () => {
  test("counts only the first completion of a lesson", async () => {
    const { rider } = await createSignedInPhone();
    const usage = { countEvent: vi.fn() };

    await completeLesson(PASS, rider.lessonProgress, usage);
    await completeLesson(PASS, rider.lessonProgress, usage);

    expect(usage.countEvent.mock.calls).toEqual([["lesson_completed"]]);
  });

  test("does not count a pass that could not be stored", async () => {
    const phone = await createSignedInPhone();
    const usage = { countEvent: vi.fn() };
    fillStorage(phone);

    const completion = completeLesson(PASS, phone.rider.lessonProgress, usage);

    await expect(completion).rejects.toThrow("ENOSPC");
    expect(usage.countEvent).not.toHaveBeenCalled();
  });
});
