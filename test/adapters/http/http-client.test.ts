import { gzipSync } from "node:zlib";

import { sendHttpRequest } from "@/adapters/http/http-client";
import { decodeBody } from "@/adapters/http/http-response";
import { startLocalServer, type Interceptor } from "@dev/servers/local-server";

import { stopAfterTest } from "../support/local-providers";

async function createRequest(interceptor?: Interceptor) {
  const server = stopAfterTest(await startLocalServer(() => ({ status: 204 })));
  server.setInterceptor(interceptor);
  return { method: "GET", url: server.origin, resourceName: "/a.json" };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("a request without a response times out", async () => {
  const request = await createRequest(() => new Promise(() => undefined));
  await expect(sendHttpRequest(request, 50)).rejects.toMatchObject({ code: "timeout" });
});

test("a response with a stalled body times out", async () => {
  const request = await createRequest(() => ({
    status: 200,
    headers: { "Content-Length": "10" },
    body: "abc",
  }));
  await expect(sendHttpRequest(request, 300)).rejects.toMatchObject({ code: "timeout" });
});

test("a compressed body may be shorter than Content-Length after decoding", async () => {
  const body = gzipSync("{}");
  const headers = { "Content-Encoding": "gzip", "Content-Length": String(body.length) };
  const request = await createRequest(() => ({ status: 200, headers, body }));
  expect(decodeBody(await sendHttpRequest(request))).toBe("{}");
});

describe("with the behaviour of expo/fetch on Android", () => {
  test("a body that ignores the abort signal times out after 30 s", async () => {
    const request = await createRequest();
    jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response(new ReadableStream()));
    jest.useFakeTimers();
    const result = sendHttpRequest(request);
    jest.advanceTimersByTime(30_000);
    await expect(result).rejects.toThrow("GET /a.json timed out after 30000 ms");
  });

  test("a partial body fails with unreachable", async () => {
    const response = new Response("abc", { headers: { "Content-Length": "10" } });
    jest.spyOn(globalThis, "fetch").mockResolvedValue(response);
    await expect(sendHttpRequest(await createRequest())).rejects.toMatchObject({
      code: "unreachable",
    });
  });
});
