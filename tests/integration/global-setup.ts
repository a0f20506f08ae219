import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import waitOn from "wait-on";

import { DATABASE_URL } from "../../e2e/support/servers";

const HOST = "127.0.0.1";
const START_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const listener = createServer().listen(0, HOST);
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

/** Starts the dev server on its own database. With `emptyDirectory` as its map data, it serves sample routes. */
function spawnServer(port, emptyDirectory) {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = "/wattleway_integration";
  return spawn(
    ".venv/bin/python",
    ["-m", "dev.main", "--port", String(port), "--reset-database"],
    {
      cwd: "server",
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl.href,
        DEV_DATA_DIRECTORY: emptyDirectory,
        ROAD_NETWORK_DIRECTORY: emptyDirectory,
      },
    },
  );
}

/** Rejects with the server's output if it exits before it listens on `port`. */
function waitUntilListening(server, port) {
  let output = "";
  for (const stream of [server.stdout, server.stderr]) {
    stream.on("data", (chunk) => (output += chunk));
  }
  return Promise.race([
    waitOn({ resources: [`tcp:${HOST}:${port}`], timeout: START_TIMEOUT_MS }),
    once(server, "close").then(([status]) => {
      throw new Error(`The server exited with status=${status}:\n${output}`);
    }),
  ]);
}

export default async function startServer(project) {
  const port = await findFreePort();
  const emptyDirectory = await mkdtemp(join(tmpdir(), "wattleway-"));
  const server = spawnServer(port, emptyDirectory);

  async function stopServer() {
    if (server.kill()) await once(server, "close");
    await rm(emptyDirectory, { recursive: true });
  }

  try {
    await waitUntilListening(server, port);
  } catch (error) {
    await stopServer();
    throw error;
  }
  project.provide("apiUrl", `http://${HOST}:${port}`);
  return stopServer;
}
