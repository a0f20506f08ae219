import type { Ability, RouteOption } from "@/lib/api/types";

const ABILITY_RANKS: Record<Ability, number> = {
  beginner: 0,
  intermediate: 1,
  confident: 2,
};

/** Returns the option for `ability`, else the nearest gentler one. `options` are in the server's order, gentlest first. */
export function selectOptionForAbility(
  options: readonly RouteOption[],
  ability: Ability,
): RouteOption | undefined {
  return (
    options.findLast(
      ({ suited_to }) => ABILITY_RANKS[suited_to] <= ABILITY_RANKS[ability],
    ) ?? options[0]
  );
}
