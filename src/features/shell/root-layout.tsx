import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { use, useEffect, type ReactElement } from "react";

import { i18n } from "@/i18n/translator";
import { useServices } from "@/services/services-context";
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/hooks";
import { refreshToday } from "@/store/session-slice";
import { getAppLanguage } from "@/store/settings/app-language";
import { startAutoSend } from "@/store/sync/auto-send";
import { ColorSchemeContext, useColors } from "@/theme/use-theme";

const TODAY_REFRESH_INTERVAL_MS = 60_000;

export function RootLayout(): ReactElement {
  const colors = useColors();
  const baseTheme = use(ColorSchemeContext) === "dark" ? DarkTheme : DefaultTheme;
  useLanguageSetting();
  useTodayRefresh();
  useAutoSend();
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}

function useLanguageSetting(): void {
  const services = useServices();
  const languageSetting = useAppSelector((state) => state.settings.language);
  useEffect(() => {
    void i18n.changeLanguage(getAppLanguage({ language: languageSetting }, services));
  }, [languageSetting, services]);
}

function useTodayRefresh(): void {
  const dispatch = useAppDispatch();
  const { appStateMonitor } = useServices();
  useEffect(() => {
    const intervalId = setInterval(() => dispatch(refreshToday()), TODAY_REFRESH_INTERVAL_MS);
    const unsubscribe = appStateMonitor.subscribe(() => dispatch(refreshToday()));
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [dispatch, appStateMonitor]);
}

function useAutoSend(): void {
  const store = useAppStore();
  const services = useServices();
  useEffect(() => startAutoSend(store, services), [store, services]);
}
