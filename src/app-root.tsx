import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders, StoreLoader } from "@/features/shell";
import type { AppServices } from "@/services/app-services";

void SplashScreen.preventAutoHideAsync();

// The explicit context lets an entry point outside the project root use these routes.
const routeContext = require.context("./app");

export function AppRoot({ services }: { readonly services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium });
  if (!areFontsLoaded && fontError === null) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <StoreLoader onSettled={SplashScreen.hide}>
        <ExpoRoot context={routeContext} />
      </StoreLoader>
    </AppProviders>
  );
}
