import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Provider } from "react-redux";

import { findSupportedLanguage, i18n } from "@/i18n/translator";
import type { AppServices } from "@/services/app-services";
import { useServices } from "@/services/services-context";
import { openAppStore } from "@/store/open-app-store";
import { getAppLanguage } from "@/store/settings/app-language";
import type { AppStore } from "@/store/types";
import { Screen } from "@/ui/screen";
import { Spinner } from "@/ui/spinner";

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

const storePromises = new WeakMap<AppServices, Promise<AppStore>>();

/** Renders `children` only after the stored state was loaded completely. */
export function StoreLoader({ onSettled, children }: StoreLoaderProps): ReactElement {
  const services = useServices();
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
      <View style={styles.loading}>
        <Spinner />
      </View>
    </Screen>
  );
}

async function loadStore(services: AppServices): Promise<LoadState> {
  try {
    const store = await getOrOpenStore(services);
    await i18n.changeLanguage(getAppLanguage(store.getState().settings, services));
    return { status: "loaded", store };
  } catch (error) {
    services.logger.logError("Loading the stored state failed", error);
    await i18n.changeLanguage(findSupportedLanguage(services.getLanguageTags()));
    return { status: "failed", error };
  }
}

/**
 * Android mounts the app again when it recreates the activity, while a send of the first mount can
 * still be running. A second store on the same storage would overwrite the first one's records.
 */
function getOrOpenStore(services: AppServices): Promise<AppStore> {
  const storePromise = storePromises.get(services) ?? openAppStore(services);
  storePromises.set(services, storePromise);
  storePromise.catch(() => storePromises.delete(services));
  return storePromise;
}

const styles = StyleSheet.create({ loading: { flex: 1, justifyContent: "center" } });
