import { expect, test } from "@jest/globals";
import { act, renderHook } from "@testing-library/react-native";

import {
  useNeedsFirstRideQuestions,
  useUnits,
} from "@/hooks/account/use-profile";
import { useRideSyncState } from "@/hooks/account/use-sync-status";
import { useEarnedBadges } from "@/hooks/awards/use-earned-badges";
import { useRides } from "@/hooks/history/use-rides";
import { useLessonProgress } from "@/hooks/learn/use-lesson-progress";
import { AppCoreContext } from "@/hooks/use-app-core";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import { createRideFixture } from "@/tests/support/ride-fixtures";

function renderRiderHook(phone, useValue) {
  const wrapper = ({ children }) => (
    <AppCoreContext value={phone.core}>{children}</AppCoreContext>
  );
  return renderHook(useValue, { wrapper }).result;
}

function useRiderData() {
  return {
    units: useUnits(),
    recordCounts: [
      useRides().length,
      useEarnedBadges().size,
      useLessonProgress().size,
    ],
  };
}

test("replaces the rider's data with a guest's defaults at sign-out", async () => {
  const phone = await createSignedInPhone();
  await phone.rider.profile.updateProfile({ units: "mi" });
  await phone.rider.rides.saveRide(createRideFixture());
  await phone.rider.earnedBadges.awardBadges(["first-ride"]);
  await phone.rider.lessonProgress.recordPass("helmets", 80);
  await phone.syncNow();
  const result = renderRiderHook(phone, useRiderData);
  expect(result.current).toEqual({ units: "mi", recordCounts: [1, 1, 1] });

  await act(() => phone.core.session.signOut());

  expect(result.current).toEqual({ units: "km", recordCounts: [0, 0, 0] });
});

test("follows a ride from waiting to synced", async () => {
  const phone = await createSignedInPhone();
  phone.setOnline(false);
  const ride = createRideFixture();
  await phone.rider.rides.saveRide(ride);
  const result = renderRiderHook(phone, function useSyncState() {
    return useRideSyncState(ride.id);
  });
  expect(result.current).toBe("waiting");

  await act(async () => {
    phone.setOnline(true);
    await phone.syncNow();
  });

  expect(result.current).toBe("synced");
});

test("needs the first-ride questions until the rider chooses an ability", async () => {
  const phone = await createSignedInPhone();
  const result = renderRiderHook(phone, useNeedsFirstRideQuestions);
  expect(result.current).toBe(true);

  await act(() => phone.rider.profile.updateProfile({ ability: "beginner" }));

  expect(result.current).toBe(false);
});
