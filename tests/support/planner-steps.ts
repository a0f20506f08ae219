import { createAppCore } from "@/lib/app-core";

import {
  createPlannerServices,
  PARRAMATTA,
  reportPosition,
} from "./planner-fixtures";

/** Launches a core with no screen, watching the position as the Routes tab does. */
export async function launchPlanner({
  permission = "always",
  hasPosition = true,
  services = createPlannerServices(permission),
} = {}) {
  const core = createAppCore(services);
  await core.ready;
  core.location.watchPosition();
  if (hasPosition) reportPosition(services);
  return { core, services, api: services.http, planner: core.planner };
}

/** Searches for routes to `place`, and returns the planner's state afterwards. */
export async function findRoutesTo(planner, place = PARRAMATTA) {
  planner.editEndpoint("destination");
  planner.choosePlace(place);
  await planner.findRoutes();
  return planner.store.getState();
}
