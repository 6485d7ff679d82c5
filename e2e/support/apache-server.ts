import { createHash } from "node:crypto";
import { chmod, cp, mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { TEST_ACCOUNT } from "@dev/servers/test-account";

import { findFreeAddress, startServerProcess } from "./server-process";

const APACHE_PATH = process.env.APACHE_PATH ?? "/usr/sbin/apache2";
const MODULE_DIRECTORY = process.env.APACHE_MODULE_DIRECTORY ?? "/usr/lib/apache2/modules";
const MODULE_NAMES = [
  "mpm_event",
  "alias",
  "auth_basic",
  "authn_core",
  "authn_file",
  "authz_core",
  "authz_user",
  "dav",
  "dav_fs",
  "deflate",
  "dir",
  "filter",
  "mime",
];

/** Serves WebDAV under `/dav/`, and `appDirectory` at `/` with a single-page fallback. */
export async function startApacheServer({ appDirectory }: { appDirectory?: string } = {}) {
  // Started by root, Apache serves as "nobody". Until `stop`, the empty umask lets that user write
  // to the directories that this function and the test create.
  const previousUmask = process.umask(process.getuid?.() === 0 ? 0 : 0o022);
  const serverDirectory = await mkdtemp(path.join(tmpdir(), "espalier-apache-"));
  await chmod(serverDirectory, 0o755);
  for (const name of ["app", "dav", "run"]) {
    await mkdir(path.join(serverDirectory, name));
  }
  if (appDirectory !== undefined) {
    // "nobody" may have no access to the original.
    await cp(appDirectory, path.join(serverDirectory, "app"), { recursive: true });
  }

  const address = await findFreeAddress();
  const origin = `http://${address}`;
  const configPath = path.join(serverDirectory, "httpd.conf");
  const passwordHash = createHash("sha1").update(TEST_ACCOUNT.password).digest("base64");
  const userEntry = `${TEST_ACCOUNT.username}:{SHA}${passwordHash}\n`;
  await writeFile(path.join(serverDirectory, "htpasswd"), userEntry, { mode: 0o644 });
  await writeFile(configPath, formatConfig(serverDirectory, address), { mode: 0o644 });
  const args = ["-f", configPath, "-D", "FOREGROUND"];
  const stopProcess = await startServerProcess(APACHE_PATH, args, origin);

  return {
    ...TEST_ACCOUNT,
    origin,
    webdavUrl: `${origin}/dav/`,
    rootDirectory: path.join(serverDirectory, "dav"),
    stop: async () => {
      await stopProcess();
      await rm(serverDirectory, { recursive: true, force: true });
      process.umask(previousUmask);
    },
  };
}

function formatConfig(serverDirectory: string, address: string) {
  const moduleDirectives = MODULE_NAMES.map(
    (name) => `LoadModule ${name}_module "${MODULE_DIRECTORY}/mod_${name}.so"`,
  );
  return `
    ${moduleDirectives.join("\n")}
    ServerRoot "${serverDirectory}"
    ServerName ${address}
    Listen ${address}
    User nobody
    Group #65534
    DefaultRuntimeDir run
    PidFile run/httpd.pid
    ErrorLog run/error.log
    DavLockDB run/dav-locks

    TypesConfig /dev/null
    AddType text/html .html
    AddType text/css .css
    AddType text/javascript .js
    AddType application/json .json
    AddOutputFilterByType DEFLATE application/json

    DocumentRoot "${serverDirectory}/app"
    <Directory "${serverDirectory}/app">
      FallbackResource /index.html
    </Directory>

    Alias /dav "${serverDirectory}/dav"
    <Directory "${serverDirectory}/dav">
      Dav On
      DirectoryIndex disabled
      AuthType Basic
      AuthName WebDAV
      AuthUserFile htpasswd
      Require valid-user
    </Directory>
  `;
}
