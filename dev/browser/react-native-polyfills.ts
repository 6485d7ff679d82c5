import { AccessibilityInfo, Dimensions } from "react-native";

/** On a phone, text in a row shrinks only if its style says so. A browser would hide the overflow. */
const TEXT_LAYOUT_CSS = ":where([dir=auto]) { flex-shrink: 0; min-width: 0; max-width: 100% }";

/** On a phone, a covered screen keeps its layout. Without it, a list would render all of its rows. */
const COVERED_SCREEN_CSS =
  '[aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }';

/** Defines the React Native behaviour that the app uses and react-native-web lacks. */
export function installReactNativePolyfills(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
    AccessibilityInfo.announceForAccessibility(message);
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale: getFontScale() });

  document.head.insertAdjacentHTML(
    "beforeend",
    `<style>${TEXT_LAYOUT_CSS} ${COVERED_SCREEN_CSS}</style>`,
  );
}

/** In mobile emulation, `text-size-adjust` multiplies font sizes and line heights, as a phone does. */
function getFontScale(): number {
  const percentage = document.body.style.getPropertyValue("text-size-adjust") || "100%";
  return Number.parseFloat(percentage) / 100;
}
