import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { inflateSync } from "node:zlib";

import { XMLParser } from "fast-xml-parser";

/** Coordinates are in points. */
export type PdfWord = { text: string; xMin: number; xMax: number; yMin: number; yMax: number };

export type PdfPage = { width: number; height: number; words: PdfWord[]; text: string };

export function readPdfPages(pdfPath: string): PdfPage[] {
  const xml = execFileSync("pdftotext", ["-bbox", "-raw", pdfPath, "-"], { maxBuffer: Infinity });
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    parseAttributeValue: true,
    parseTagValue: false,
    textNodeName: "text",
    isArray: (tagName) => tagName === "page" || tagName === "word",
  });
  return parser.parse(xml).html.body.doc.page.map(({ width, height, word: words }) => ({
    width,
    height,
    words,
    text: words.map((word) => word.text).join(" "),
  }));
}

/** Returns the size, in points, of each font selection. Poppler's tools report only rounded sizes. */
export function readPdfFontSizes(pdfPath: string): number[] {
  const streams = readFileSync(pdfPath, "latin1").matchAll(
    /FlateDecode>>\s*stream\n(.*?)\nendstream/gs,
  );
  return [...streams].flatMap(([, stream]) => {
    const content = inflateSync(Buffer.from(stream, "latin1")).toString("latin1");
    return Array.from(content.matchAll(/\/F\d+ ([\d.]+) Tf/g), ([, size]) => Number(size));
  });
}
