import { router, useLocalSearchParams } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppStore } from "@/store/hooks";
import { syncAutomatically } from "@/store/sync/background-thunks";
import { Button } from "@/ui/button";
import { navigateBack } from "@/ui/navigate-back";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { showToast } from "@/ui/toast";

import { CurrentStep } from "./current-step";
import { useLinkFlow, type LinkMode } from "./use-link-flow";

const IMPORT_ROUTE = "/master-data/import?source=folder";

export function LinkScreen(): ReactElement {
  const { t } = useLocalization();
  const { mode } = useLocalSearchParams<{ mode?: LinkMode }>();
  const store = useAppStore();
  const flow = useLinkFlow(mode);
  const [isFirstRun] = useState(() => !store.getState().settings.isOnboardingComplete);
  const [isCancelled, setIsCancelled] = useState(false);
  const outcome = isCancelled ? "cancelled" : flow.outcome;

  usePreventRemove(!flow.isFirstStep && outcome === undefined, flow.closeStep);

  const leaveFlow = useEffectEvent(() => {
    // A new link waits for the scheduled send, so that the import does not queue behind it.
    if (outcome === "reconnected") {
      void store.dispatch(syncAutomatically());
      showToast({ kind: "success", title: t("onboarding.signIn.reconnected") });
    }
    if (isFirstRun && store.getState().settings.isOnboardingComplete) {
      replaceStackWithTabs();
      router.push(IMPORT_ROUTE);
    } else if (outcome === "linked") {
      router.replace(IMPORT_ROUTE);
    } else {
      navigateBack();
    }
  });

  // An effect, so that navigation starts after the render that disabled the guard.
  useEffect(() => {
    if (outcome !== undefined) {
      leaveFlow();
    }
  }, [outcome]);

  return (
    <Screen>
      <ScreenHeader
        navigationIcon={flow.isFirstStep ? "close" : "back"}
        onNavigateBack={flow.isFirstStep ? navigateBack : flow.closeStep}
        actions={
          !flow.isFirstStep && (
            <Button
              variant="text"
              label={t("common.cancel")}
              onPress={() => setIsCancelled(true)}
            />
          )
        }
      />
      <CurrentStep flow={flow} isReconnecting={mode === "reconnect"} />
    </Screen>
  );
}

/** Removes the welcome screen, so that leaving the import leads to the record lists. */
function replaceStackWithTabs(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace("/");
}
