// Replaces Node's globals with those of a phone. Import this module before any other, because
// libraries inspect the globals when they are evaluated.

/** What Node provides and the app must not expect from Hermes, React Native or Expo. */
const UNAVAILABLE_PROPERTIES: [object, string[]][] = [
  [globalThis, ["Buffer", "Worker", "MessageChannel", "BroadcastChannel", "crypto"]],
  [globalThis, ["WebAssembly", "SharedArrayBuffer", "Atomics", "FinalizationRegistry"]],
  [globalThis, ["CompressionStream", "DecompressionStream"]],
  [Intl, ["PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames"]],
  [Intl, ["Locale", "Segmenter", "supportedValuesOf"]],
  [Intl.NumberFormat.prototype, ["formatToParts", "formatRange"]],
  [Array.prototype, ["toSorted"]],
  [String.prototype, ["isWellFormed", "toWellFormed"]],
];

// The real polyfills, in the order of an app start: React Native's Blob, Headers and
// AbortController, then Expo's URL, TextDecoder, structuredClone and AbortSignal methods.
jest.requireActual("react-native/Libraries/Core/setUpXHR");
// Under Jest, the lazy getter that setUpXHR defines for Blob returns no constructor.
globalThis.Blob = jest.requireActual("react-native/Libraries/Blob/Blob").default;
// Expo has already run once, on Node's globals.
jest.resetModules();
jest.requireActual("expo/src/winter");

for (const [target, propertyNames] of UNAVAILABLE_PROPERTIES) {
  propertyNames.forEach((name) => Reflect.deleteProperty(target, name));
}

// Under Node, fflate takes its Worker from this module.
jest.doMock("worker_threads", () => ({}));
