import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectFarmBook } from "@/store/records/record-selectors";
import { selectToday } from "@/store/session-slice";

import type { PresentationContext } from "./record-presenter";

export function usePresentationContext(): PresentationContext {
  const book = useAppSelector(selectFarmBook);
  const today = useAppSelector(selectToday);
  const localization = useLocalization();
  return { book, today, localization };
}
