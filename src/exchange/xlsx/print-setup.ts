import type { PrintedPageHeaderFooter } from "write-excel-file/features";
import type { Feature, FileContent } from "write-excel-file/universal-single-thread";
import {
  insertElementMarkupAccordingToOrderOfSiblings,
  sanitizeTextContent,
} from "write-excel-file/utility";

export type PageFooter = {
  /** Any text. It is printed on one line and truncated. */
  readonly text: string;
  /** Receives the placeholders that the spreadsheet program replaces when it prints. */
  readonly formatPageNumber: (pageNumber: string, pageCount: string) => string;
};

/** In inches. The top margin leaves room for punched holes. */
const PAGE_MARGINS = { left: 0.3, right: 0.3, top: 0.7, bottom: 0.6, header: 0.3, footer: 0.3 };

/** With 0, which means unlimited, LibreOffice shrinks a sheet by 2% whenever that saves a page. */
const MAX_PAGE_COUNT = 32767;

/** Excel rejects a footer above 255 UTF-16 code units, and a code point can take two. */
const MAX_FOOTER_CODE_POINT_COUNT = 60;

/** The size code is first, so that a text that starts with a digit cannot extend it. */
const FOOTER_FONT_CODES = '&8&"Arial,Regular"';

const PRINT_ELEMENTS = [
  '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
  '<printOptions horizontalCentered="1"/>',
];

/** Column widths are relative to the font of the Normal style, which write-excel-file omits. */
const NORMAL_STYLE_ELEMENTS = [
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
  '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
];

/** Prints each sheet centered and one page wide, and repeats its frozen rows on every page. */
export const printSetupFeature: Feature<FileContent | string> = {
  files: {
    transform: {
      "xl/worksheets/sheet{id}.xml": {
        transformElementAttributes: (tagName, attributes) => {
          if (tagName === "pageSetup") {
            return { ...attributes, fitToWidth: 1, fitToHeight: MAX_PAGE_COUNT };
          }
          return tagName === "pageMargins" ? PAGE_MARGINS : attributes;
        },
        transform: (xml) =>
          insertElements(xml, "xl/worksheets/sheet{id}.xml", "worksheet", PRINT_ELEMENTS),
      },
      "xl/styles.xml": {
        transform: (xml) =>
          insertElements(xml, "xl/styles.xml", "styleSheet", NORMAL_STYLE_ELEMENTS),
      },
      "xl/workbook.xml": {
        transformElementContent: (tagName, content, _index, sheets) =>
          tagName === "definedNames" ? sheets.map(createPrintTitlesMarkup).join("") : content,
      },
    },
  },
};

export function createFooterSections(footer: PageFooter): PrintedPageHeaderFooter {
  const codePoints = Array.from(footer.text.replace(/\s+/g, " "));
  const ellipsis = codePoints.length > MAX_FOOTER_CODE_POINT_COUNT ? "…" : "";
  const text = codePoints.slice(0, MAX_FOOTER_CODE_POINT_COUNT).join("") + ellipsis;
  return {
    left: FOOTER_FONT_CODES + text.replaceAll("&", "&&"),
    right: FOOTER_FONT_CODES + footer.formatPageNumber("&P", "&N"),
  };
}

/** Excel reports a file as corrupt if its elements are not in schema order. */
function insertElements(
  xml: string,
  partPath: "xl/styles.xml" | "xl/worksheets/sheet{id}.xml",
  rootTagName: string,
  elements: readonly string[],
): string {
  return elements.reduce(
    (result, element) =>
      insertElementMarkupAccordingToOrderOfSiblings(result, partPath, rootTagName, element),
    xml,
  );
}

function createPrintTitlesMarkup(
  { sheet = "", stickyRowsCount }: { readonly sheet?: string; readonly stickyRowsCount?: number },
  sheetIndex: number,
): string {
  if (!stickyRowsCount) {
    return "";
  }
  const range = sanitizeTextContent(`'${sheet.replaceAll("'", "''")}'!$1:$${stickyRowsCount}`);
  return `<definedName name="_xlnm.Print_Titles" localSheetId="${sheetIndex}">${range}</definedName>`;
}
