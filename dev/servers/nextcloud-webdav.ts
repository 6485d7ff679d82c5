import { randomUUID } from "node:crypto";

import { getParentPath, joinPath } from "@/services/remote-path";

import type { LocalRequest, LocalResponse } from "./local-server";

/** A directory has no `bytes`. */
type Resource = { readonly entityTag: string; readonly modifiedAt: Date; readonly bytes?: Buffer };

const XML_HEADERS = { "Content-Type": "application/xml; charset=utf-8" };

/** One account's files in memory, served under the URL-encoded `rootPath`. */
export function createWebDavHandler(rootPath: string): (request: LocalRequest) => LocalResponse {
  const resources = new Map([["/", createResource()]]);

  function getResourcePath(url: URL): string {
    return joinPath(decodeURIComponent(url.pathname.slice(rootPath.length)));
  }

  function storeResource(path: string, resource: Resource): LocalResponse {
    const parent = resources.get(getParentPath(path));
    if (parent === undefined || parent.bytes !== undefined) {
      return createErrorResponse(409, "Conflict");
    }
    const status = resources.has(path) ? 204 : 201;
    resources.set(path, resource);
    return { status };
  }

  function findProperties(targetPath: string, includesMembers: boolean): LocalResponse {
    const elements = [...resources]
      .filter(
        ([path]) => path === targetPath || (includesMembers && getParentPath(path) === targetPath),
      )
      .map(([path, resource]) =>
        formatResponseElement(
          rootPath + path.split("/").map(encodeURIComponent).join("/"),
          resource,
        ),
      );
    const body = `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:">${elements.join("")}</d:multistatus>`;
    return { status: 207, headers: XML_HEADERS, body };
  }

  function moveResource(
    path: string,
    resource: Resource,
    { headers }: LocalRequest,
  ): LocalResponse {
    const destinationPath = getResourcePath(new URL(String(headers.destination)));
    if (headers.overwrite === "F" && resources.has(destinationPath)) {
      return createErrorResponse(412, "PreconditionFailed");
    }
    const response = storeResource(destinationPath, resource);
    if (response.status < 300) {
      resources.delete(path);
    }
    return response;
  }

  return function handleRequest(request) {
    const path = getResourcePath(request.url);
    const resource = resources.get(path);
    if (request.method === "PUT") {
      return storeResource(path, createResource(request.body));
    }
    if (resource === undefined) {
      return request.method === "MKCOL"
        ? storeResource(path, createResource())
        : createErrorResponse(404, "NotFound");
    }
    switch (request.method) {
      case "PROPFIND":
        return findProperties(path, request.headers.depth !== "0");
      case "GET":
        return {
          status: 200,
          headers: { "Content-Type": "application/octet-stream" },
          body: resource.bytes,
        };
      case "MOVE":
        return moveResource(path, resource, request);
      case "DELETE":
        resources.delete(path);
        return { status: 204 };
      default:
        return createErrorResponse(405, "MethodNotAllowed");
    }
  };
}

export function createErrorResponse(status: number, exceptionName: string): LocalResponse {
  const body = `<?xml version="1.0" encoding="utf-8"?>
    <d:error xmlns:d="DAV:" xmlns:s="http://sabredav.org/ns">
      <s:exception>Sabre\\DAV\\Exception\\${exceptionName}</s:exception>
    </d:error>`;
  return { status, headers: XML_HEADERS, body };
}

function createResource(bytes?: Buffer): Resource {
  return { entityTag: randomUUID(), modifiedAt: new Date(), bytes };
}

function formatResponseElement(href: string, { entityTag, modifiedAt, bytes }: Resource): string {
  const commonProperties = `<d:getetag>&quot;${entityTag}&quot;</d:getetag>
    <d:getlastmodified>${modifiedAt.toUTCString()}</d:getlastmodified>`;
  if (bytes === undefined) {
    return `<d:response><d:href>${joinPath(href)}/</d:href>
      ${formatPropstat("200 OK", `${commonProperties}<d:resourcetype><d:collection/></d:resourcetype>`)}
      ${formatPropstat("404 Not Found", "<d:getcontentlength/>")}
    </d:response>`;
  }
  const fileProperties = `<d:resourcetype/><d:getcontentlength>${bytes.length}</d:getcontentlength>`;
  return `<d:response><d:href>${href}</d:href>
    ${formatPropstat("200 OK", commonProperties + fileProperties)}
  </d:response>`;
}

function formatPropstat(status: string, properties: string): string {
  return `<d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 ${status}</d:status></d:propstat>`;
}
