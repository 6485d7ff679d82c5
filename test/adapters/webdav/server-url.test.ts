import { parseNextcloudUrl, parseWebDavUrl } from "@/adapters/webdav/server-url";

test.each([
  ["nas.test", "https://nas.test/"],
  ["nas.test:5006/home", "https://nas.test:5006/home/"],
  ["  Https://NAS.test/dav//\n", "https://nas.test/dav/"],
  ["nas. test/Hof Süd", "https://nas.test/Hof%20S%C3%BCd/"],
  ["nas.test/Hof%20S%C3%BCd?view=list#top", "https://nas.test/Hof%20S%C3%BCd/"],
  ["https://user:secret@nas.test/dav", "https://nas.test/dav/"],
  ["user@farm.test:secret@nas.test/dav", "https://nas.test/dav/"],
  [
    "cloud.test/remote.php/dav/files/a@farm.test",
    "https://cloud.test/remote.php/dav/files/a@farm.test/",
  ],
  ["cloud.test/nc/apps/files/?dir=/Farm", "https://cloud.test/nc/remote.php/webdav/"],
])("parseWebDavUrl normalizes %j", (serverUrl, expectedUrl) => {
  expect(parseWebDavUrl(serverUrl, false)).toBe(expectedUrl);
});

test.each([
  "",
  "/",
  "/index.php",
  "/index.php/apps/files/?dir=/Farm",
  "/apps/files/files/123?dir=/Farm",
  "/apps/dashboard/",
  "/login?redirect_url=/apps/files",
  "/settings/user/security",
  "/remote.php/dav/files/user",
  "/f/123",
  "/s/AbCdEfGhIjKlMn0",
])("parseNextcloudUrl removes the route %j", (route) => {
  expect(parseNextcloudUrl(`cloud.test/nc${route}`, false)).toBe("https://cloud.test/nc/");
});

test.each([
  "",
  "  ",
  "https://",
  "https//nas.test",
  "https:/nas.test",
  "/dav",
  "ftp://nas.test",
  "nas.test:port",
])("parseWebDavUrl rejects %j with invalidServerUrl", (serverUrl) => {
  expect(() => parseWebDavUrl(serverUrl, true)).toThrow(
    expect.objectContaining({ code: "invalidServerUrl" }),
  );
});

test("parseWebDavUrl rejects HTTP unless allowsHttp is set", () => {
  expect(() => parseWebDavUrl("HTTP://nas.test", false)).toThrow(
    expect.objectContaining({ code: "insecureServerUrl" }),
  );
  expect(parseWebDavUrl("http://nas.test", true)).toBe("http://nas.test/");
});

test("the error for an invalid URL omits its password", () => {
  expect(() => parseWebDavUrl("https://user:sec/ret@nas.test", false)).toThrow(
    /^serverUrl is not a valid HTTP or HTTPS URL$/,
  );
});
