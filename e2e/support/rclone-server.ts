import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { TEST_ACCOUNT } from "@dev/servers/test-account";

import { findFreeAddress, startServerProcess } from "./server-process";

/** Runs `rclone serve webdav` on an empty temporary directory. */
export async function startRcloneServer() {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), "espalier-rclone-"));
  const address = await findFreeAddress();
  const origin = `http://${address}`;
  const args = [
    "serve",
    "webdav",
    rootDirectory,
    `--addr=${address}`,
    `--user=${TEST_ACCOUNT.username}`,
    `--pass=${TEST_ACCOUNT.password}`,
    "--config=/dev/null",
    // Makes the files that a test creates in `rootDirectory` visible at once.
    "--dir-cache-time=0s",
  ];
  const stopProcess = await startServerProcess("rclone", args, origin);

  return {
    ...TEST_ACCOUNT,
    origin,
    webdavUrl: `${origin}/`,
    rootDirectory,
    stop: async () => {
      await stopProcess();
      await rm(rootDirectory, { recursive: true, force: true });
    },
  };
}
