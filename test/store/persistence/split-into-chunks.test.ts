import { splitIntoChunks } from "@/store/persistence/split-into-chunks";

test("splitIntoChunks limits the length of each chunk", () => {
  expect(splitIntoChunks("abcdefg", 3)).toEqual(["abc", "def", "g"]);
});

test("splitIntoChunks keeps a surrogate pair in one chunk", () => {
  expect(splitIntoChunks("ab🍎c", 3)).toEqual(["ab", "🍎c"]);
});
