import { existsSync } from "node:fs";
import { parseArgs } from "node:util";

import { concurrently } from "concurrently";
import { lanNetworkSync } from "lan-network";

import { EXPO_ENVIRONMENT } from "./expo-environment";

const API_PORT = 8000;
const PREVIEW_PORT = 8081;
const METRO_PORT = 8082;
const LOOPBACK_ADDRESS = "127.0.0.1";

if (!existsSync("server/.venv/bin/python")) {
  console.error(
    "server/.venv does not exist. Install the server's packages first:\n" +
      "  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
  );
  process.exit(1);
}

const { lan: isLan } = parseArgs({
  options: { lan: { type: "boolean" } },
}).values;
const apiAddressForPhone = isLan ? lanNetworkSync().address : LOOPBACK_ADDRESS;
const loopbackApiUrl = `http://${LOOPBACK_ADDRESS}:${API_PORT}`;

// The first start builds the road network, and the app would show errors until the API listens.
const waitForApi = `wait-on tcp:${LOOPBACK_ADDRESS}:${API_PORT}`;

const { result } = concurrently(
  [
    {
      name: "api",
      cwd: "server",
      command: `.venv/bin/python -m dev.main --host ${isLan ? "0.0.0.0" : LOOPBACK_ADDRESS} --port ${API_PORT}`,
      env: { PYTHONUNBUFFERED: "1" },
    },
    {
      name: "preview",
      command: `${waitForApi} && expo start dev --web --localhost --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: loopbackApiUrl },
    },
    {
      name: "metro",
      command: `${waitForApi} && expo start --dev-client ${isLan ? "--lan" : "--localhost"} --port ${METRO_PORT}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://${apiAddressForPhone}:${API_PORT}`,
      },
    },
  ],
  {
    killOthersOn: ["failure", "success"],
    prefixColors: ["auto"],
  },
);

result.catch(() => {
  process.exitCode = 1;
});
