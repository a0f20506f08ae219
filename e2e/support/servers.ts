import { existsSync } from "node:fs";

const SERVER_ENV_PATH = "server/.env";
if (existsSync(SERVER_ENV_PATH)) process.loadEnvFile(SERVER_ENV_PATH);

/** Set E2E_USE_DEV_SERVERS=1 to test against a running `npm run dev`. Otherwise the tests start their own servers. */
export const IS_USING_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === "1";

export const API_URL = `http://127.0.0.1:${IS_USING_DEV_SERVERS ? 8000 : 8100}`;
export const PREVIEW_URL = `http://localhost:${IS_USING_DEV_SERVERS ? 8081 : 8181}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? "postgresql:///wattleway",
);
if (!IS_USING_DEV_SERVERS) databaseUrl.pathname = "/wattleway_e2e";

export const DATABASE_URL = databaseUrl.href;
