// Only Metro implements require.context, so it stays in a module that tests do not import.
export const routeContext = require.context("../../app");
