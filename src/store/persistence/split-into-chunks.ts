const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Never splits a surrogate pair: native storage would replace each half with U+FFFD. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const lastIndex = startIndex + maxLength - 1;
    const endsInsidePair = (text.codePointAt(lastIndex) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const endIndex = endsInsidePair ? lastIndex : lastIndex + 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
