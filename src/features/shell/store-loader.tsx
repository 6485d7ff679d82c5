import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Provider } from "react-redux";

import { findSupportedLanguage, i18n } from "@/i18n/translator";
import { useLocalization } from "@/i18n/use-localization";
import type { AppServices } from "@/services/app-services";
import { useServices } from "@/services/services-context";
import { openAppStore } from "@/store/open-app-store";
import { getAppLanguage } from "@/store/settings/app-language";
import type { AppStore } from "@/store/types";
import { useColors } from "@/theme/use-theme";
import { Screen } from "@/ui/screen";

import { LoadFailureScreen } from "./load-failure-screen";

type LoadState =
  | { readonly status: "loading" }
  | { readonly status: "loaded"; readonly store: AppStore }
  | { readonly status: "failed"; readonly error: unknown };

type StoreLoaderProps = {
  /** Called when a load has succeeded or failed. */
  readonly onSettled?: () => void;
  readonly children: ReactNode;
};

/** Renders `children` only after the stored state was loaded completely. */
export function StoreLoader({ onSettled, children }: StoreLoaderProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const { t } = useLocalization();
  const [loadState, setLoadState] = useState<LoadState>({ status: "loading" });

  useEffect(() => {
    if (loadState.status === "loading") {
      void loadStore(services).then(setLoadState);
    } else {
      onSettled?.();
    }
  }, [loadState.status, services, onSettled]);

  if (loadState.status === "loaded") {
    return <Provider store={loadState.store}>{children}</Provider>;
  }
  if (loadState.status === "failed") {
    return (
      <LoadFailureScreen
        error={loadState.error}
        onRetry={() => setLoadState({ status: "loading" })}
      />
    );
  }
  return (
    <Screen>
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.textSecondary}
        style={StyleSheet.absoluteFill}
      />
    </Screen>
  );
}

async function loadStore(services: AppServices): Promise<LoadState> {
  try {
    const store = await openAppStore(services);
    await i18n.changeLanguage(getAppLanguage(store.getState().settings, services));
    return { status: "loaded", store };
  } catch (error) {
    services.logger.logError("Loading the stored state failed", error);
    await i18n.changeLanguage(findSupportedLanguage(services.getLanguageTags()));
    return { status: "failed", error };
  }
}
