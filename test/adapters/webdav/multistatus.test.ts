import { parseMultistatus } from "@/adapters/webdav/multistatus";

function formatDocument(href: string, properties = "", status = "200 OK") {
  return `<?xml version="1.0"?><multistatus xmlns="DAV:"><response><href>${href}</href>
    <propstat><prop><getetag/></prop><status>HTTP/1.1 404 Not Found</status></propstat>
    <propstat><prop>${properties}</prop><status>HTTP/1.1 ${status}</status></propstat>
  </response></multistatus>`;
}

function parseEntries(xml: string) {
  const body = new TextEncoder().encode(xml);
  const response = { requestLabel: "PROPFIND /", status: 207, headers: new Headers(), body };
  return parseMultistatus(response).map(({ entry }) => entry);
}

test.each([
  ["https://nas.test/dav/M%c3%bchle.json", "Mühle.json"],
  ["/dav/dell&#39;Orso+&amp;.json", "dell'Orso+&.json"],
  ["/dav/M%fchle.json", "M%fchle.json"],
])("href %s has the name %s", (href, name) => {
  expect(parseEntries(formatDocument(href))).toMatchObject([{ name }]);
});

test("the weak and the strong form of an ETag give the same version", () => {
  expect(parseEntries(formatDocument("/a", '<getetag>W/"3-1f"</getetag>'))).toEqual(
    parseEntries(formatDocument("/a", '<getetag>"3-1f"</getetag>')),
  );
});

test("without an ETag, version follows the modification time", () => {
  const parseAtTime = (time: string) =>
    parseEntries(
      formatDocument("/a", `<getlastmodified>Mon, 10 Aug 2026 ${time} GMT</getlastmodified>`),
    );
  expect(parseAtTime("06:42:00")).not.toEqual(parseAtTime("06:42:01"));
});

test("a resource whose every propstat has status 404 is omitted", () => {
  expect(parseEntries(formatDocument("/a", "", "404 Not Found"))).toEqual([]);
});

test.each([
  ["a truncated document", formatDocument("/a").replace("</multistatus>", "")],
  ["a response without href", "<multistatus><response/></multistatus>"],
  ["an empty body", ""],
])("%s fails with unexpectedResponse", (_description, xml) => {
  expect(() => parseEntries(xml)).toThrow(expect.objectContaining({ code: "unexpectedResponse" }));
});
