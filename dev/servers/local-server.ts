import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

export type LocalRequest = {
  readonly method: string;
  readonly url: URL;
  readonly headers: IncomingHttpHeaders;
  readonly body: Buffer;
};

export type LocalResponse = {
  readonly status: number;
  readonly headers?: Readonly<Record<string, string>>;
  readonly body?: string | Uint8Array;
};

/** Returning undefined passes the request to the server. Throwing closes the connection. */
export type Interceptor = (
  request: LocalRequest,
) => LocalResponse | undefined | Promise<LocalResponse | undefined>;

export type LocalServer = {
  readonly origin: string;
  readonly requests: LocalRequest[];
  readonly setInterceptor: (interceptor: Interceptor | undefined) => void;
  readonly stop: () => void;
};

export function createJsonResponse(status: number, value: unknown): LocalResponse {
  return { status, headers: { "Content-Type": "application/json" }, body: JSON.stringify(value) };
}

/** Returns no fields unless the request declares a form body. */
export function parseFormBody({ headers, body }: LocalRequest): URLSearchParams {
  const isForm = headers["content-type"] === "application/x-www-form-urlencoded";
  return new URLSearchParams(isForm ? body.toString() : "");
}

/** Listens on a free loopback port. */
export async function startLocalServer(
  handleRequest: (request: LocalRequest) => LocalResponse,
): Promise<LocalServer> {
  const requests: LocalRequest[] = [];
  let currentInterceptor: Interceptor | undefined;

  async function createResponse(message: IncomingMessage): Promise<LocalResponse> {
    const { method = "GET", url = "/", headers } = message;
    const request = { method, url: new URL(url, origin), headers, body: await buffer(message) };
    requests.push(request);
    return (await currentInterceptor?.(request)) ?? handleRequest(request);
  }

  const server = createServer((message, response) => {
    createResponse(message).then(
      ({ status, headers, body }) => response.writeHead(status, headers).end(body),
      () => response.destroy(),
    );
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    origin,
    requests,
    setInterceptor: (interceptor) => {
      currentInterceptor = interceptor;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
