import type { SeasonExport } from "@/exchange/season-export";
import type { AppServices } from "@/services/app-services";

import { selectFarmBook } from "../records/record-selectors";
import type { RootState } from "../root-reducer";
import { getAppLanguage } from "../settings/app-language";
import { selectOtherDevices } from "./other-devices-slice";
import { selectFileProblems, selectLastSendAt } from "./sync-slice";

export function createSeasonExport(
  state: RootState,
  services: Pick<AppServices, "getCurrentTime" | "getLanguageTags">,
  season: number,
): SeasonExport {
  const book = selectFarmBook(state);
  return {
    book,
    season,
    language: book.profile.bookLanguage ?? getAppLanguage(state.settings, services),
    generatedAt: services.getCurrentTime(),
    devices: [
      { deviceLabel: state.settings.deviceLabel, lastSendAt: selectLastSendAt(state) },
      ...selectOtherDevices(state).map(({ deviceLabel, writtenAt }) => ({
        deviceLabel,
        lastSendAt: writtenAt,
      })),
    ],
    unreadableFileNames: selectFileProblems(state).map((problem) => problem.fileName),
  };
}
