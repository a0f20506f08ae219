import { act, screen } from "@testing-library/react-native";

import {
  advanceTime,
  enterText,
  pressControl,
  renderSignedIn,
} from "./account-steps";
import { createPlannerServices, reportPosition } from "./planner-fixtures";
import { renderApp } from "./render-app";

const DEBOUNCE_MS = 200;

/** Opens Routes at Sydney Town Hall: as a rider with `profile`, or else as a guest. */
export async function renderRoutes({
  permission = "always",
  profile = undefined,
  services = createPlannerServices(permission),
} = {}) {
  const { core } = await (profile
    ? renderSignedIn({ services, profile })
    : renderApp({ services }));
  await advanceTime();
  act(() => reportPosition(services));
  return { core, services, api: services.http };
}

export async function typePlace(label, text) {
  await enterText(label, text);
  await advanceTime(DEBOUNCE_MS);
}

export async function typeDestination(text) {
  await pressControl("Where to?");
  await typePlace("Destination", text);
}

export async function findRoutesToParramatta() {
  await typeDestination("Parra");
  await pressControl(/^Parramatta/);
  await pressControl("Find routes");
}

export function getSelectedCard() {
  return screen.getByRole("radio", { checked: true });
}
