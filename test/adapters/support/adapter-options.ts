import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { sendHttpRequest, type HttpRequest } from "@/adapters/http/http-client";
import { createMemoryStorage } from "@dev/fakes/memory-storage";

/** The options that every adapter needs. `sendRequest` refuses any host but 127.0.0.1. */
export function createAdapterOptions() {
  return {
    credentialStorage: createMemoryStorage(),
    createUuid: randomUUID,
    allowsHttp: true,
    sendRequest: (request: HttpRequest, timeoutMs?: number) => {
      assert.equal(new URL(request.url).hostname, "127.0.0.1");
      return sendHttpRequest(request, timeoutMs);
    },
  };
}
