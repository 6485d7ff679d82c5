import ArrowUp02Icon from "@hugeicons/core-free-icons/ArrowUp02Icon";
import Folder01Icon from "@hugeicons/core-free-icons/Folder01Icon";
import FolderAddIcon from "@hugeicons/core-free-icons/FolderAddIcon";
import FolderOpenIcon from "@hugeicons/core-free-icons/FolderOpenIcon";
import { useEffect, useState, type ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { getParentPath, joinPath } from "@/services/remote-path";
import { useServices } from "@/services/services-context";
import type { SyncFolder } from "@/services/sync-folder";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { List } from "@/ui/list";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { ScreenFooter } from "@/ui/screen-footer";

import { PageHeadingSection } from "../page-heading-section";
import { loadDirectoryListing, type DirectoryListing } from "./directory-listing";
import { LinkErrorNotice } from "./link-error-notice";
import type { LinkTask } from "./use-link-task";

type DirectoryStepProps = {
  readonly syncFolder: SyncFolder;
  readonly directoryPath: string;
  /** True if a reconnection led to an account that lacks the farm's files. */
  readonly isOtherAccount: boolean;
  readonly task: LinkTask;
  readonly onBrowse: (directoryPath: string) => void;
  readonly onCreate: () => void;
  readonly onSubmit: () => void;
};

/** Shows one directory. The caller keys it by `directoryPath`. */
export function DirectoryStep({
  syncFolder,
  directoryPath,
  isOtherAccount,
  task,
  onBrowse,
  onCreate,
  onSubmit,
}: DirectoryStepProps): ReactElement {
  const { t } = useLocalization();
  const { logger } = useServices();
  const [listing, setListing] = useState<DirectoryListing>();
  const isLoading = listing === undefined;
  const content = isLoading ? "loading" : listing.content;

  useEffect(() => {
    if (isLoading) {
      void loadDirectoryListing(syncFolder, directoryPath, logger).then(setListing);
    }
  }, [isLoading, syncFolder, directoryPath, logger]);

  const header = (
    <>
      <PageHeadingSection
        title={t("onboarding.directory.title")}
        message={t(`onboarding.directory.${isOtherAccount ? "otherAccountMessage" : "message"}`)}
      >
        <Notice
          icon={FolderOpenIcon}
          title={directoryPath === "/" ? t("onboarding.directory.root") : directoryPath}
          message={content && t(`onboarding.directory.content.${content}`)}
        />
      </PageHeadingSection>
      {directoryPath !== "/" && (
        <ListRow
          leading={<Icon source={ArrowUp02Icon} />}
          title={t("onboarding.directory.parent")}
          onPress={() => onBrowse(getParentPath(directoryPath))}
        />
      )}
      <ListRow
        leading={<Icon source={FolderAddIcon} />}
        title={t("onboarding.newDirectory.title")}
        onPress={onCreate}
      />
    </>
  );

  return (
    <>
      <List
        data={listing?.subdirectoryNames}
        keyExtractor={(name) => name}
        ListHeaderComponent={header}
        renderItem={({ item: name }) => (
          <ListRow
            leading={<Icon source={Folder01Icon} />}
            title={name}
            hasChevron
            onPress={() => onBrowse(joinPath(directoryPath, name))}
          />
        )}
      />
      <ScreenFooter>
        <LinkErrorNotice errorCode={listing?.errorCode ?? task.errorCode} />
        {listing?.errorCode === undefined ? (
          <Button
            label={t("onboarding.directory.submit")}
            isBusy={isLoading || task.isRunning}
            onPress={onSubmit}
          />
        ) : (
          <Button label={t("common.tryAgain")} onPress={() => setListing(undefined)} />
        )}
      </ScreenFooter>
    </>
  );
}
