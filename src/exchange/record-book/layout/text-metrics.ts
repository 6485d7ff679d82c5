// Spreadsheet programs do not reliably fit a row to its wrapped text, so the heights are computed.

import type { CellStyle } from "@/exchange/xlsx/cells";

/** In points. */
export const BODY_FONT_SIZE = 8;

/**
 * The printable width of A4 landscape in column width units, which are digit widths of the body
 * font. A wider sheet would be scaled below `BODY_FONT_SIZE` on paper.
 */
export const PAGE_WIDTH = 176;

/** The left and right padding of a cell together, in column width units. */
const CELL_PADDING_WIDTH = 0.9;

/** One indent level is three spaces. */
const INDENT_WIDTH = 1.5;

const DIGIT_WIDTH_EM = 0.556;
const BOLD_WIDTH_FACTOR = 1.12;
const LINE_HEIGHT_EM = 1.3;
const ROW_PADDING_POINTS = 5;

/** A row cannot continue on the next page, so it must fit below the repeated header. */
const MAX_ROW_HEIGHT_POINTS = 360;

/** Upper bounds of Arial's advance widths. */
const CHARACTERS_BY_WIDTH_EM: readonly (readonly [number, string])[] = [
  [0.223, "ijl'’"],
  [0.278, " ftIì.,:;!/[]"],
  [0.4, 'r()-·°*"“”„'],
  [0.5, "cksvxyzJ"],
  [DIGIT_WIDTH_EM, "0123456789abdeghnopquäöüàèéòùL?_–"],
  [0.667, "ABEFKPSTVXYZÄß&+=<>×"],
  [0.723, "wCDHNRUÜ"],
  [0.834, "mGMOQÖ"],
];
const WIDTH_EM_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH_EM.flatMap(([width, characters]) =>
    Array.from(characters, (character) => [character, width] as const),
  ),
);

/** Per UTF-16 code unit, so that an emoji counts twice. */
const DEFAULT_WIDTH_EM = 1;

/** Matches a line feed, or a word with its trailing spaces. */
const TOKEN_PATTERN = /\n|[^ \n]+ *| +/g;

/** Returns the lines of `text` in a cell of `columnWidth`. Their concatenation is `text`. */
export function wrapText(text: string, columnWidth: number, style: CellStyle): string[] {
  const fontScale =
    (getFontSize(style) / BODY_FONT_SIZE) * (style.fontWeight === "bold" ? BOLD_WIDTH_FACTOR : 1);
  const textWidth = columnWidth - CELL_PADDING_WIDTH - (style.indent ?? 0) * INDENT_WIDTH;
  const maxWidthEm = (textWidth * DIGIT_WIDTH_EM) / fontScale;
  const lines: string[] = [];
  let line = "";
  let lineWidthEm = 0;

  function endLine(): void {
    lines.push(line);
    line = "";
    lineWidthEm = 0;
  }

  function endLineIfFull(nextText: string): void {
    if (line !== "" && lineWidthEm + measureWidthEm(nextText) > maxWidthEm) {
      endLine();
    }
  }

  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    if (token === "\n") {
      line += token;
      endLine();
      continue;
    }
    endLineIfFull(token.trimEnd());
    for (const character of token) {
      // A word that is wider than the cell breaks between characters. Spaces never wrap.
      if (character !== " ") {
        endLineIfFull(character);
      }
      line += character;
      lineWidthEm += measureWidthEm(character);
    }
  }
  endLine();
  return lines;
}

/** In points. */
export function calculateRowHeight(lineCount: number, style: CellStyle): number {
  return Math.round(lineCount * getFontSize(style) * LINE_HEIGHT_EM) + ROW_PADDING_POINTS;
}

/** Returns how many lines fit into a row of maximum height. */
export function calculateMaxLineCount(style: CellStyle): number {
  return Math.floor(
    (MAX_ROW_HEIGHT_POINTS - ROW_PADDING_POINTS) / (getFontSize(style) * LINE_HEIGHT_EM),
  );
}

function measureWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += WIDTH_EM_BY_CHARACTER.get(character) ?? DEFAULT_WIDTH_EM * character.length;
  }
  return widthEm;
}

function getFontSize(style: CellStyle): number {
  return style.fontSize ?? BODY_FONT_SIZE;
}
