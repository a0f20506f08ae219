import { expect, test } from "vitest";

import { createAppCore } from "@/lib/app-core";
import { createFakeServices } from "@/tests/support/create-fake-services";
import { signIn } from "@/tests/support/sign-in";
import {
  findStoredText,
  flushPromises,
  installFakeTimers,
} from "@/tests/support/sync-steps";

const ROUTE = { option: { id: "route-1" }, destinationName: "Parramatta" };

installFakeTimers();

async function signInWithAttachedRoute() {
  const services = createFakeServices();
  const core = createAppCore(services);
  await core.routeAttachment.attachRoute(ROUTE);
  await signIn(core);
  return { services, core };
}

test("keeps a guest's route after sign-in", async () => {
  const { core } = await signInWithAttachedRoute();

  expect(core.routeAttachment.store.getState().route).toEqual(ROUTE);
});

test.each(["signOut", "deleteAccount"])(
  "erases the route after %s",
  async (methodName) => {
    const { services, core } = await signInWithAttachedRoute();

    await core.session[methodName]();
    await flushPromises();

    expect(findStoredText(services, ROUTE.destinationName)).toEqual([]);
  },
);
