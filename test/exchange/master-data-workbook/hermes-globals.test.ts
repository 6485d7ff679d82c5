import {
  DETAILED_MASTER_DATA,
  DETAILED_WORKBOOK_CONTENT,
} from "@test/support/detailed-master-data";

const NODE_GLOBALS = { Buffer, TextDecoder };

class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(encoding = "utf-8") {
    if (encoding !== "utf-8") {
      throw new RangeError(`Unknown encoding: ${encoding}`);
    }
    super();
  }
}

afterEach(() => void Object.assign(globalThis, NODE_GLOBALS));

test("a workbook is written and read without Buffer and with a UTF-8-only TextDecoder", async () => {
  Object.assign(globalThis, { Buffer: undefined, TextDecoder: Utf8OnlyTextDecoder });
  // SheetJS inspects the globals when it is evaluated, so it is loaded after they are replaced.
  const {
    buildMasterDataWorkbook,
  } = require("@/exchange/master-data-workbook/build-master-data-workbook");
  const { parseBytes } = require("./parse-helpers");

  const { bytes } = await buildMasterDataWorkbook(DETAILED_MASTER_DATA, "de");

  expect(parseBytes(bytes).masterData).toEqual(DETAILED_WORKBOOK_CONTENT);
});
