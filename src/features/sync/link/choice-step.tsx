import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/ui/button";
import { ScreenFooter } from "@/ui/screen-footer";
import { ScrollContent } from "@/ui/scroll-content";

import { PageHeadingSection } from "../page-heading-section";
import { LinkErrorNotice } from "./link-error-notice";
import type { LinkTask } from "./use-link-task";

type ChoiceStepProps = {
  readonly title: string;
  readonly message: string;
  readonly submitLabel: string;
  readonly task: LinkTask;
  readonly onSubmit: () => void;
  /** The radio rows. */
  readonly children: ReactNode;
};

export function ChoiceStep({
  title,
  message,
  submitLabel,
  task,
  onSubmit,
  children,
}: ChoiceStepProps): ReactElement {
  return (
    <>
      <ScrollContent>
        <PageHeadingSection title={title} message={message} />
        <View role="radiogroup" aria-label={title}>
          {children}
        </View>
      </ScrollContent>
      <ScreenFooter>
        <LinkErrorNotice errorCode={task.errorCode} />
        <Button label={submitLabel} isBusy={task.isRunning} onPress={onSubmit} />
      </ScreenFooter>
    </>
  );
}
