import FileSearchIcon from "@hugeicons/core-free-icons/FileSearchIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { ScrollContent } from "@/ui/scroll-content";

type NotFoundScreenProps = { readonly title?: string; readonly message?: string };

export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <EmptyState
          icon={FileSearchIcon}
          tone="neutral"
          title={title ?? t("shell.notFound.title")}
          message={message ?? t("shell.notFound.message")}
        >
          <Button
            variant="secondary"
            label={t("shell.notFound.action")}
            onPress={() => router.dismissTo("/")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
