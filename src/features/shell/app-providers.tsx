import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { LocalizationProvider } from "@/i18n/localization-provider";
import type { AppServices } from "@/services/app-services";
import { ServicesContext } from "@/services/services-context";
import { ColorSchemeContext } from "@/theme/use-theme";
import { ToastHost } from "@/ui/toast";

type AppProvidersProps = { readonly services: AppServices; readonly children: ReactNode };

/** The providers that do not depend on the store, so the load failure screen has them too. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ColorSchemeContext value={colorScheme}>
              <LocalizationProvider>
                <StatusBar />
                {children}
                <ToastHost />
              </LocalizationProvider>
            </ColorSchemeContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
