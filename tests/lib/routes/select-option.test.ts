import { expect, test } from "vitest";

import { selectOptionForAbility } from "@/lib/routes/select-option";
import { createOptionFixture } from "@/tests/support/planner-fixtures";

test.each([
  ["beginner", ["easy", "balanced", "direct"], "easy"],
  ["intermediate", ["easy", "balanced", "direct"], "balanced"],
  ["confident", ["easy", "balanced", "direct"], "direct"],
  ["intermediate", ["easy", "direct"], "easy"],
  ["confident", ["easy", "balanced"], "balanced"],
  ["confident", ["easy"], "easy"],
])("ability %s with options %j selects %s", (ability, labels, expected) => {
  const options = labels.map((label) => createOptionFixture(label));

  expect(selectOptionForAbility(options, ability).label).toBe(expected);
});
