import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import FileRemoveIcon from "@hugeicons/core-free-icons/FileRemoveIcon";
import FileSearchIcon from "@hugeicons/core-free-icons/FileSearchIcon";
import FileSpreadsheetIcon from "@hugeicons/core-free-icons/FileSpreadsheetIcon";
import WifiDisconnected01Icon from "@hugeicons/core-free-icons/WifiDisconnected01Icon";
import type { ComponentProps, ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import type { IconSource } from "@/ui/icon";
import { ScrollContent } from "@/ui/scroll-content";
import { useAnnouncement } from "@/ui/use-announcement";

import { ContentErrorList } from "./content-error-list";
import { DeactivationSheet } from "./deactivation-sheet";
import { ImportProgress } from "./import-progress";
import { ImportReport } from "./import-report";
import { ImportSources } from "./import-sources";
import type { ImportFlow } from "./use-import-flow";

export function ImportContent({ flow }: { readonly flow: ImportFlow }): ReactElement {
  const { t } = useLocalization();
  const { state } = flow;
  const sourcesButton = (
    <Button
      variant="secondary"
      label={t("masterDataImport.otherSources")}
      onPress={flow.showSources}
    />
  );

  function renderFailure(icon: IconSource, title: string, message: string): ReactElement {
    return (
      <StatusMessage
        icon={icon}
        tone="error"
        title={title}
        message={`${message} ${t("masterDataImport.unchanged")}`}
      >
        {sourcesButton}
      </StatusMessage>
    );
  }

  switch (state.status) {
    case "idle":
      return <ImportSources onSelect={flow.startImport} />;
    case "running":
      return <ImportProgress />;
    case "needsConfirmation":
      return (
        <>
          <ImportSources onSelect={flow.startImport} />
          <DeactivationSheet
            summary={state.summary}
            onConfirm={() => flow.confirmImport(state)}
            onCancel={flow.showSources}
          />
        </>
      );
    case "imported":
      return (
        <ImportReport summary={state.summary} skippedContent={state.workbook.skippedContent} />
      );
    case "invalidContent":
      return <ContentErrorList errors={state.errors} footer={sourcesButton} />;
    case "fileNotFound":
      return (
        <StatusMessage
          icon={FileSearchIcon}
          tone="neutral"
          title={t("masterDataImport.fileNotFound.title")}
          message={t("masterDataImport.fileNotFound.message", { path: state.directoryPath })}
        >
          {sourcesButton}
        </StatusMessage>
      );
    case "starterCreated":
      return (
        <StatusMessage
          icon={FileSpreadsheetIcon}
          title={t("masterDataImport.starterCreated.title")}
          message={t("masterDataImport.starterCreated.message", { path: state.directoryPath })}
        />
      );
    case "offline":
      return (
        <StatusMessage
          icon={WifiDisconnected01Icon}
          tone="neutral"
          title={t("masterDataImport.offline.title")}
          message={t("masterDataImport.offline.message")}
        >
          {sourcesButton}
        </StatusMessage>
      );
    case "invalidFile":
      return renderFailure(
        FileRemoveIcon,
        t(`workbook.fileErrors.${state.errorCode}.title`),
        t(`workbook.fileErrors.${state.errorCode}.message`),
      );
    case "providerFailure":
      return renderFailure(
        AlertCircleIcon,
        t(`sync.errors.${state.errorCode}.title`),
        t(`sync.errors.${state.errorCode}.message`),
      );
    case "storageFailure":
    case "readFailure":
      return renderFailure(
        AlertCircleIcon,
        t("masterDataImport.failed"),
        t(`masterDataImport.${state.status}`),
      );
  }
}

function StatusMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(props.title);
  return (
    <ScrollContent>
      <EmptyState {...props} />
    </ScrollContent>
  );
}
