import { createContext, use } from "react";

import { getLocalization, type Localization } from "./localization";

export const LocalizationContext = createContext(getLocalization("en"));

/** Returns the texts and formats of the app's language and re-renders when it changes. */
export function useLocalization(): Localization {
  return use(LocalizationContext);
}
