import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { Translate } from "@/i18n/translator";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectSyncLink } from "@/store/sync/sync-slice";
import { Button, type ButtonProps } from "@/ui/button";
import { navigateBack } from "@/ui/navigate-back";
import { Screen } from "@/ui/screen";
import { ScreenFooter } from "@/ui/screen-footer";
import { ScreenHeader } from "@/ui/screen-header";

import { ImportContent } from "./import-content";
import { useImportFlow, type ImportFlow } from "./use-import-flow";

export function ImportScreen(): ReactElement {
  const { t } = useLocalization();
  const params = useLocalSearchParams<{ source?: string }>();
  const isLinked = useAppSelector(selectSyncLink) !== undefined;
  const flow = useImportFlow(isLinked && params.source === "folder");
  const isComplete = flow.state.status === "imported" || flow.state.status === "starterCreated";
  const recoveryAction = getRecoveryAction(flow, t);
  return (
    <Screen>
      <ScreenHeader title={t("masterDataImport.title")} />
      <ImportContent flow={flow} />
      <ScreenFooter>
        {recoveryAction && <Button {...recoveryAction} />}
        <Button
          variant={isComplete ? "primary" : "text"}
          label={t(isComplete ? "common.done" : "common.close")}
          onPress={navigateBack}
        />
      </ScreenFooter>
    </Screen>
  );
}

function getRecoveryAction(flow: ImportFlow, t: Translate): ButtonProps | undefined {
  const { state, source } = flow;
  if (state.status === "providerFailure" && state.errorCode === "unauthorized") {
    return {
      label: t("sync.reconnect"),
      onPress: () => {
        // After the sign-in, the grower returns to the sources instead of an outdated failure.
        flow.showSources();
        router.navigate("/link?mode=reconnect");
      },
    };
  }
  switch (state.status) {
    case "idle":
    case "running":
    case "needsConfirmation":
    case "imported":
    case "starterCreated":
      return undefined;
    case "fileNotFound":
      return { label: t("masterDataImport.createStarter"), onPress: flow.createStarter };
    default:
      return {
        label: t(source === "directory" ? "common.tryAgain" : "masterDataImport.pickAgain"),
        onPress: () => flow.startImport(source),
      };
  }
}
