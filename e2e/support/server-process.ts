import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

import { expect } from "@playwright/test";

/** Returns `127.0.0.1:<port>` for a port that is currently unused. */
export async function findFreeAddress() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return `127.0.0.1:${port}`;
}

/** Resolves, once `origin` responds, to the function that stops the process. */
export async function startServerProcess(command: string, args: string[], origin: string) {
  // Apache signals its whole process group on shutdown, so it needs a group of its own.
  const child = spawn(command, args, { detached: true, stdio: ["ignore", "ignore", "pipe"] });
  let errorOutput = "";
  child.stderr.on("data", (chunk) => (errorOutput += chunk));
  await once(child, "spawn");
  const exit = once(child, "exit");

  async function stopProcess() {
    process.off("exit", stopProcess);
    child.kill();
    await exit;
  }

  // A detached process would outlive a test that fails before it stops the server.
  process.once("exit", stopProcess);

  try {
    await expect(() => fetch(origin, { method: "HEAD" })).toPass({ timeout: 20_000 });
  } catch (cause) {
    await stopProcess();
    throw new Error(`${command} did not respond at ${origin}: ${errorOutput}`, { cause });
  }
  return stopProcess;
}
