import { zodResolver } from "@hookform/resolvers/zod";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import ViewIcon from "@hugeicons/core-free-icons/ViewIcon";
import ViewOffSlashIcon from "@hugeicons/core-free-icons/ViewOffSlashIcon";
import { useState, type ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { z } from "zod";

import { ControlledTextField } from "@/features/forms";
import { createFieldSchemas } from "@/i18n/field-schemas";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import type { SignInOptions, SyncProvider } from "@/services/sync-folder";
import { readSignInHint } from "@/store/sync/sign-in-hint";
import { Button } from "@/ui/button";
import { FormLayout } from "@/ui/form-layout";
import { IconButton } from "@/ui/icon-button";
import { Notice } from "@/ui/notice";
import { PageHeading } from "@/ui/page-heading";

import { LinkErrorNotice } from "./link-error-notice";
import type { LinkTask } from "./use-link-task";

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;

type SignInStepProps = {
  readonly provider: SyncProvider;
  readonly task: LinkTask;
  readonly onSubmit: (options: SignInOptions) => void;
};

export function SignInStep({ provider, task, onSubmit }: SignInStepProps): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const services = useServices();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const needsServerUrl = provider.signInMethod !== "browser";
  const needsPassword = provider.signInMethod === "appPassword";
  const { text, requiredText } = createFieldSchemas(localization);
  const formSchema = z.object({
    serverUrl: needsServerUrl ? requiredText : text,
    username: needsPassword ? requiredText : text,
    // A password is not trimmed.
    password: z.string().min(needsPassword ? 1 : 0, t("validation.required")),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: async () => ({ ...(await readSignInHint(services, provider.id)), password: "" }),
  });
  const { isLoading, submitCount } = useFormState({ control });
  const submitForm = handleSubmit((options) => {
    Keyboard.dismiss();
    onSubmit(options);
  });

  if (isLoading) {
    return null;
  }
  const footer = (
    <>
      {/* Above the keyboard, the notice would cover the fields of a small phone. */}
      {!isKeyboardVisible && (
        <LinkErrorNotice errorCode={task.errorCode} isSignIn={needsServerUrl} />
      )}
      <Button
        label={t(needsPassword ? "onboarding.signIn.submit" : "onboarding.signIn.openBrowser")}
        isBusy={task.isRunning}
        onPress={() => void submitForm()}
      />
      {task.isRunning && (
        <Button variant="text" label={t("onboarding.signIn.stop")} onPress={task.cancelTask} />
      )}
    </>
  );
  return (
    <FormLayout submitCount={submitCount} footer={footer}>
      <PageHeading
        title={t("onboarding.signIn.title", { provider: provider.displayName })}
        message={t(`onboarding.signIn.${provider.signInMethod}`)}
      />
      {needsServerUrl && (
        <ControlledTextField
          control={control}
          name="serverUrl"
          label={t("onboarding.signIn.serverUrl")}
          placeholder="https://cloud.example.com"
          inputMode="url"
          {...VERBATIM_INPUT_PROPS}
        />
      )}
      {needsPassword && (
        <>
          <ControlledTextField
            control={control}
            name="username"
            label={t("onboarding.signIn.username")}
            autoComplete="username"
            {...VERBATIM_INPUT_PROPS}
          />
          <ControlledTextField
            control={control}
            name="password"
            label={t("onboarding.signIn.password")}
            autoComplete="current-password"
            secureTextEntry={!isPasswordVisible}
            returnKeyType="go"
            onSubmitEditing={() => void submitForm()}
            suffix={
              <IconButton
                icon={isPasswordVisible ? ViewOffSlashIcon : ViewIcon}
                size="medium"
                color="textSecondary"
                accessibilityLabel={t(
                  isPasswordVisible
                    ? "onboarding.signIn.hidePassword"
                    : "onboarding.signIn.showPassword",
                )}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
            {...VERBATIM_INPUT_PROPS}
          />
        </>
      )}
      <Notice
        icon={SquareLock02Icon}
        title={t("onboarding.signIn.privacyTitle")}
        message={t("onboarding.signIn.privacyMessage")}
      />
    </FormLayout>
  );
}
