import { execFileSync } from "node:child_process";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { LANGUAGES, type Language } from "@/domain/language";
import { buildRecordBook } from "@/exchange/record-book/build-record-book";
import { createTranslator } from "@/i18n/translator";
import { CAPTAN, createDelivery, createSpray, LOWER_MEADOW } from "@test/support/fixtures";
import {
  createSeasonExport,
  openWorkbook,
  PESTICIDE_WITHOUT_WAITING_DAYS,
} from "@test/support/season-output";

import { convertWithLibreOffice } from "./support/libreoffice";
import { readPdfFontSizes, readPdfPages, type PdfWord } from "./support/pdf";

const A4_LANDSCAPE_POINTS = { width: expect.closeTo(842, 0), height: expect.closeTo(595, 0) };

/** The bounding boxes of consecutive lines overlap by 1.5 pt although their glyphs do not. */
const OVERLAP_TOLERANCE_POINTS = 2;

/** Returns the path of the newest season's book, which has every record type on any day. */
async function writeSampleBook(directory: string, language: Language) {
  execFileSync("npm", ["run", "-s", "build:sample-exchange", "--", directory, language]);
  const fileNames = await readdir(directory);
  const [newestName] = fileNames
    .filter((name) => name.startsWith("record-book-"))
    .sort()
    .reverse();
  return path.join(directory, newestName);
}

async function writeEdgeCaseBook(directory: string, language: Language) {
  const plot = { ...LOWER_MEADOW, name: "Large orchard behind the old barn", areaHa: 99.4215 };
  const lines = [
    { product: PESTICIDE_WITHOUT_WAITING_DAYS, dosePerHa: 0.0125 },
    { product: CAPTAN, dosePerHa: 180 },
  ];
  const records = [
    // With this many pages, a slightly smaller scale would save one.
    ...Array.from({ length: 40 }, () => createSpray({ plots: [plot], lines, target: "=1+1" })),
    createDelivery({
      plot,
      quantityKg: 1_234_567.5,
      remark: `${"Hail damage. ".repeat(153)}Final`,
    }),
  ];
  const profile = { name: "3 Field & Vine" };
  const file = await buildRecordBook(createSeasonExport(records, { profile, language }));
  const filePath = path.join(directory, file.fileName);
  await writeFile(filePath, file.bytes);
  return filePath;
}

async function printBook(bookPath: string) {
  const pdfPath = await convertWithLibreOffice(bookPath, "pdf", `${bookPath}.printed`);
  return {
    workbook: openWorkbook(await readFile(bookPath)),
    pages: readPdfPages(pdfPath),
    fontSizes: readPdfFontSizes(pdfPath),
  };
}

function splitIntoTokens(text: string): string[] {
  return text.match(/\p{L}+|\d+/gu) ?? [];
}

function hasOverlap(first: PdfWord, second: PdfWord) {
  const overlapWidth = Math.min(first.xMax, second.xMax) - Math.max(first.xMin, second.xMin);
  const overlapHeight = Math.min(first.yMax, second.yMax) - Math.max(first.yMin, second.yMin);
  return first !== second && Math.min(overlapWidth, overlapHeight) > OVERLAP_TOLERANCE_POINTS;
}

const BOOKS = [
  ...LANGUAGES.map((language) => ({
    farmName: "Linden Farm",
    language,
    writeBook: writeSampleBook,
  })),
  { farmName: "3 Field & Vine", language: "de", writeBook: writeEdgeCaseBook } as const,
];

for (const { farmName, language, writeBook } of BOOKS) {
  test.describe(`printed book of ${farmName} (${language})`, () => {
    const t = createTranslator(language);
    let directory: string;
    let book: Awaited<ReturnType<typeof printBook>>;

    test.beforeAll(async () => {
      directory = await mkdtemp(path.join(tmpdir(), "espalier-book-"));
      book = await printBook(await writeBook(directory, language));
    });

    test.afterAll(() => rm(directory, { recursive: true }));

    test("every page is A4 landscape", () => {
      expect(book.pages).toMatchObject(book.pages.map(() => A4_LANDSCAPE_POINTS));
    });

    test("the smallest font is 8 pt on paper", () => {
      // LibreOffice rounds a font size to 0.01 mm, which makes 8 pt 7.994.
      expect(Math.min(...book.fontSizes)).toBeCloseTo(8, 1);
    });

    test("every page has the farm name and its page number", () => {
      for (const [index, page] of book.pages.entries()) {
        const pageText = t("recordBook.page", {
          pageNumber: index + 1,
          pageCount: book.pages.length,
        });
        expect(page.text).toContain(`${farmName} ${pageText}`);
      }
    });

    test("the cover fits on the first page", () => {
      expect(book.pages[0].text).toContain(t("recordBook.cover.signature"));
    });

    test("every later page repeats a sheet's title, legend and all column headers", () => {
      const { sheetNames, readRows } = book.workbook;
      const headerTokens = sheetNames.map((name) =>
        splitIntoTokens(readRows(name).slice(0, 3).join()),
      );

      const printedSheetNames = book.pages.slice(1).map((page) => {
        const pageTokens = new Set(splitIntoTokens(page.text));
        const sheetIndex = headerTokens.findIndex((tokens) =>
          tokens.every((token) => pageTokens.has(token)),
        );
        return sheetNames[sheetIndex];
      });

      expect([...new Set(printedSheetNames)]).toEqual(sheetNames.slice(1));
    });

    test("every word and number of the workbook is printed unbroken", () => {
      const { sheetNames, readRows } = book.workbook;
      const printedTokens = new Set(book.pages.flatMap((page) => splitIntoTokens(page.text)));

      const cellTokens = new Set(splitIntoTokens(sheetNames.flatMap(readRows).join()));

      expect([...cellTokens].filter((token) => !printedTokens.has(token))).toEqual([]);
    });

    test("registration and delivery note numbers keep their leading zeros", () => {
      const printedWords = book.pages.flatMap((page) => page.text.split(" "));

      expect(printedWords).toEqual(
        expect.arrayContaining([expect.stringMatching(/^0900\d$/), "0457"]),
      );
    });

    test("no number is too wide for its column", () => {
      expect(book.pages.map((page) => page.text).join()).not.toContain("##");
    });

    test("no words overlap", () => {
      const overlappingWords = book.pages.flatMap(({ words }) =>
        words.filter((word) => words.some((other) => hasOverlap(word, other))),
      );

      expect(overlappingWords).toEqual([]);
    });
  });
}
