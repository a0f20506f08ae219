import { useProfile } from "@/hooks/account/use-profile";
import type { RouteOption } from "@/lib/api/types";
import { selectOptions } from "@/lib/routes/planner-state";
import { selectOptionForAbility } from "@/lib/routes/select-option";

import { usePlanner } from "./use-planner";

interface RouteSelection {
  options: readonly RouteOption[];
  /** Undefined while there are no options. */
  selectedOption: RouteOption | undefined;
  /** Undefined for a guest, and for a rider who has not given their ability. */
  suitedOption: RouteOption | undefined;
}

export function useRouteSelection(): RouteSelection {
  const options = usePlanner(selectOptions);
  const chosenOptionId = usePlanner((state) => state.chosenOptionId);
  const { ability } = useProfile();
  const defaultOption = selectOptionForAbility(options, ability ?? "beginner");

  return {
    options,
    selectedOption:
      options.find(({ id }) => id === chosenOptionId) ?? defaultOption,
    suitedOption: ability ? defaultOption : undefined,
  };
}
