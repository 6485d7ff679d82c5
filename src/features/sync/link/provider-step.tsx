import CloudIcon from "@hugeicons/core-free-icons/CloudIcon";
import CloudServerIcon from "@hugeicons/core-free-icons/CloudServerIcon";
import ServerStack01Icon from "@hugeicons/core-free-icons/ServerStack01Icon";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import type { SyncProvider } from "@/services/sync-folder";
import { IconTile } from "@/ui/icon-tile";
import { ListRow } from "@/ui/list-row";
import { ScrollContent } from "@/ui/scroll-content";

import { PageHeadingSection } from "../page-heading-section";
import { LinkErrorNotice } from "./link-error-notice";

const ICONS = {
  browser: CloudIcon,
  serverAndBrowser: CloudServerIcon,
  appPassword: ServerStack01Icon,
};

type ProviderStepProps = { readonly onSelect: (provider: SyncProvider) => void };

export function ProviderStep({ onSelect }: ProviderStepProps): ReactElement {
  const { t } = useLocalization();
  const { syncProviders } = useServices();
  return (
    <ScrollContent>
      <PageHeadingSection
        title={t("onboarding.provider.title")}
        message={t("onboarding.provider.message")}
      >
        <LinkErrorNotice />
      </PageHeadingSection>
      {syncProviders.map((provider) => (
        <ListRow
          key={provider.id}
          leading={<IconTile icon={ICONS[provider.signInMethod]} tone="neutral" />}
          title={provider.displayName}
          subtitle={t(`onboarding.provider.${provider.signInMethod}`)}
          hasChevron
          onPress={() => onSelect(provider)}
        />
      ))}
    </ScrollContent>
  );
}
