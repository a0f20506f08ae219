import { execFileSync } from "node:child_process";

import { DATABASE_URL } from "./servers";

/** Runs `sql` in psql, as an editor would, and returns its unaligned output. `:'name'` quotes an entry of `variables`. */
export function runSql(sql, variables = {}) {
  const variableArguments = Object.entries(variables).map(
    ([name, value]) => `--set=${name}=${value}`,
  );
  const options = [
    "--no-psqlrc",
    "--quiet",
    "--tuples-only",
    "--no-align",
    "--set=ON_ERROR_STOP=1",
  ];
  return execFileSync(
    "psql",
    [...options, ...variableArguments, DATABASE_URL],
    { input: sql, encoding: "utf8" },
  ).trim();
}
