import Tree06Icon from "@hugeicons/core-free-icons/Tree06Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { ScrollContent } from "@/ui/scroll-content";

export function NoPlots({ message }: { readonly message: string }): ReactElement {
  const { t } = useLocalization();
  return (
    <ScrollContent>
      <EmptyState icon={Tree06Icon} title={t("seasonReport.noPlots.title")} message={message}>
        <Button
          variant="secondary"
          label={t("seasonReport.noPlots.action")}
          onPress={() => router.navigate("/master-data")}
        />
      </EmptyState>
    </ScrollContent>
  );
}
