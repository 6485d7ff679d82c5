import type { AppServices } from "@/services/app-services";
import { splitPath } from "@/services/remote-path";

import type { HttpRequest, HttpResponse, SendRequest } from "../http/http-client";
import { assertValidPath } from "../path-validation";
import { PROPFIND_BODY } from "./multistatus";

export type WebDavDependencies = Pick<AppServices, "createUuid"> & {
  readonly sendRequest: SendRequest;
};

export type WebDavAccount = {
  /** Ends with a slash. */
  readonly rootUrl: string;
  readonly username: string;
  readonly password: string;
};

/** One function per WebDAV method. The caller interprets the status. */
export type WebDavClient = {
  readonly findProperties: (
    directoryPath: string,
    depth: 0 | 1,
    signal?: AbortSignal,
  ) => Promise<HttpResponse>;
  readonly makeCollection: (directoryPath: string) => Promise<HttpResponse>;
  readonly getFile: (filePath: string) => Promise<HttpResponse>;
  readonly putFile: (filePath: string, bytes: Uint8Array) => Promise<HttpResponse>;
  readonly moveFile: (sourcePath: string, destinationPath: string) => Promise<HttpResponse>;
  readonly deleteFile: (filePath: string) => Promise<HttpResponse>;
};

export function formatBasicAuthorization(username: string, password: string): string {
  const utf8Bytes = new TextEncoder().encode(`${username}:${password}`);
  return `Basic ${btoa(String.fromCharCode(...utf8Bytes))}`;
}

export function createWebDavClient(
  { rootUrl, username, password }: WebDavAccount,
  { sendRequest, createUuid }: WebDavDependencies,
): WebDavClient {
  function getFileUrl(filePath: string): string {
    assertValidPath(filePath);
    return rootUrl + splitPath(filePath).map(encodeURIComponent).join("/");
  }

  /** Without the trailing slash, Apache responds with a redirect. */
  function getDirectoryUrl(directoryPath: string): string {
    return getFileUrl(directoryPath).replace(/\/?$/, "/");
  }

  function sendAuthorizedRequest(request: HttpRequest): Promise<HttpResponse> {
    return sendRequest({
      ...request,
      headers: { ...request.headers, Authorization: formatBasicAuthorization(username, password) },
    });
  }

  /**
   * iOS adds If-None-Match from its cache unless the header is set, and some servers then respond
   * with 412. Others respond with 400 to the random value that prevents this.
   */
  async function sendUncachedRequest(request: HttpRequest): Promise<HttpResponse> {
    const headers = { ...request.headers, "If-None-Match": `"${createUuid()}"` };
    const response = await sendAuthorizedRequest({ ...request, headers });
    return response.status === 400 ? sendAuthorizedRequest(request) : response;
  }

  return {
    findProperties: (directoryPath, depth, signal) =>
      sendUncachedRequest({
        method: "PROPFIND",
        url: getDirectoryUrl(directoryPath),
        resourceName: directoryPath,
        headers: { Depth: String(depth), "Content-Type": "application/xml; charset=utf-8" },
        body: PROPFIND_BODY,
        signal,
      }),
    makeCollection: (directoryPath) =>
      sendAuthorizedRequest({
        method: "MKCOL",
        url: getDirectoryUrl(directoryPath),
        resourceName: directoryPath,
      }),
    getFile: (filePath) =>
      sendUncachedRequest({ method: "GET", url: getFileUrl(filePath), resourceName: filePath }),
    putFile: (filePath, bytes) =>
      sendAuthorizedRequest({
        method: "PUT",
        url: getFileUrl(filePath),
        resourceName: filePath,
        headers: { "Content-Type": "application/octet-stream" },
        body: bytes,
      }),
    moveFile: (sourcePath, destinationPath) =>
      sendAuthorizedRequest({
        method: "MOVE",
        url: getFileUrl(sourcePath),
        resourceName: `${sourcePath} to ${destinationPath}`,
        headers: { Destination: getFileUrl(destinationPath), Overwrite: "T" },
      }),
    deleteFile: (filePath) =>
      sendAuthorizedRequest({
        method: "DELETE",
        url: getFileUrl(filePath),
        resourceName: filePath,
      }),
  };
}
