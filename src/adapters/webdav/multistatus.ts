import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

import { splitPath } from "@/services/remote-path";
import type { DirectoryEntry } from "@/services/sync-folder";

import type { HttpResponse } from "../http/http-client";
import { createBodyError, decodeBody } from "../http/http-response";

export const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><d:propfind xmlns:d="DAV:"><d:prop>' +
  "<d:resourcetype/><d:getetag/><d:getcontentlength/><d:getlastmodified/></d:prop></d:propfind>";

export type WebDavResource = {
  readonly entry: DirectoryEntry;
  readonly segmentCount: number;
  /** The time since the last modification, by the server's clock. 0 if it is unknown. */
  readonly ageMs: number;
};

/** The parser represents an element without children as a string. */
function createElementSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess((value) => (typeof value === "string" ? {} : value), z.object(shape));
}

const propertiesSchema = createElementSchema({
  resourcetype: createElementSchema({ collection: z.unknown().optional() }).optional(),
  getetag: z.string().optional(),
  getcontentlength: z.string().optional(),
  getlastmodified: z.string().optional(),
});

const responseSchema = z.object({
  href: z.string(),
  propstat: z.array(z.object({ status: z.string(), prop: propertiesSchema })).default([]),
});

const documentSchema = z.object({ multistatus: z.object({ response: z.array(responseSchema) }) });

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  // Decodes numeric character references.
  htmlEntities: true,
  isArray: (tagName) => tagName === "response" || tagName === "propstat",
});

/** Omits each resource without a successful `propstat`; nginx reports a missing one that way. */
export function parseMultistatus(response: HttpResponse): WebDavResource[] {
  const serverTime = Date.parse(response.headers.get("Date") ?? "");
  return parseDocument(response).multistatus.response.flatMap(({ href, propstat }) => {
    const properties = propstat.find(({ status }) => /\b200\b/.test(status))?.prop;
    if (properties === undefined) {
      return [];
    }
    const segments = splitPath(href.replace(/^https?:\/\/[^/]*/i, ""));
    return {
      entry: createEntry(decodeSegment(segments.at(-1) ?? ""), properties),
      segmentCount: segments.length,
      ageMs: serverTime - Date.parse(properties.getlastmodified ?? "") || 0,
    };
  });
}

function parseDocument(response: HttpResponse): z.output<typeof documentSchema> {
  const xml = decodeBody(response);
  // The parser would return a truncated document as a shorter listing.
  if (!/<\/([\w.-]+:)?multistatus\s*>/.test(xml)) {
    throw createBodyError(response, "a complete multistatus document");
  }
  try {
    return documentSchema.parse(xmlParser.parse(xml));
  } catch {
    throw createBodyError(response, "a valid multistatus document");
  }
}

function createEntry(name: string, properties: z.output<typeof propertiesSchema>): DirectoryEntry {
  const { resourcetype, getetag = "", getcontentlength, getlastmodified = "" } = properties;
  if (resourcetype?.collection !== undefined) {
    return { kind: "directory", name };
  }
  const byteCount = Number(getcontentlength) || 0;
  // Apache reports the same ETag as weak for the first second after a write.
  const entityTag = getetag.replace(/^W\//, "");
  return { kind: "file", name, version: entityTag || `${getlastmodified} ${byteCount}`, byteCount };
}

/** A name that is not UTF-8 stays encoded, so that one such file does not fail the listing. */
function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}
