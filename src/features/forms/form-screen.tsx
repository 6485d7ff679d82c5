import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppDispatch } from "@/store/hooks";
import { formClosed, formOpened } from "@/store/session-slice";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { FormLayout } from "@/ui/form-layout";
import { navigateBack } from "@/ui/navigate-back";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";

type FormScreenProps = {
  readonly title: string;
  readonly headerActions?: ReactNode;
  /** While true, any way of leaving the screen asks for confirmation. */
  readonly hasChanges: boolean;
  /** Closes the screen without confirmation. Set it after a successful save or deletion. */
  readonly isFinished: boolean;
  readonly submitCount: number;
  readonly onDiscard?: () => void;
  readonly footer: ReactNode;
  readonly children: ReactNode;
};

/** The frame of every form: header, fields, pinned footer and the guard against losing input. */
export function FormScreen({
  title,
  headerActions,
  hasChanges,
  isFinished,
  submitCount,
  onDiscard,
  footer,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  // An effect, so that navigation starts after the render that disabled the guard.
  useEffect(() => {
    if (isFinished) {
      navigateBack();
    }
  }, [isFinished]);

  useEffect(() => {
    dispatch(formOpened());
    return () => void dispatch(formClosed());
  }, [dispatch]);

  return (
    <Screen>
      <ScreenHeader title={title} navigationIcon="close" actions={headerActions} />
      <FormLayout footer={footer} submitCount={submitCount}>
        {children}
      </FormLayout>
      {blockedAction && (
        <ConfirmationSheet
          icon={Alert02Icon}
          tone="warning"
          title={t("common.discard.title")}
          message={t("common.discard.message")}
          confirmLabel={t("common.discard.confirm")}
          cancelLabel={t("common.discard.cancel")}
          onConfirm={() => {
            onDiscard?.();
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}
