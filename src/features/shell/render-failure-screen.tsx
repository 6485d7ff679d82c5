import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";

import { FailureScreen } from "./failure-screen";

export function RenderFailureScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocalization();
  const { logger } = useServices();
  useEffect(() => logger.logError("Rendering failed", error), [logger, error]);
  return (
    <FailureScreen
      title={t("shell.renderFailure.title")}
      message={t("shell.renderFailure.message")}
      onRetry={() => void retry()}
    />
  );
}
