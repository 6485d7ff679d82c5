import { useState, type ReactElement } from "react";

import { useAppSelector } from "@/store/hooks";
import { selectLastLink } from "@/store/sync/sync-slice";

import { DeviceStep } from "./device-step";
import { DirectoryStep } from "./directory-step";
import { FormatStep } from "./format-step";
import { NewDirectoryStep } from "./new-directory-step";
import { ProviderStep } from "./provider-step";
import { SignInStep } from "./sign-in-step";
import type { LinkFlow } from "./use-link-flow";

const DEFAULT_DIRECTORY_PATH = "/FarmRecords";

type CurrentStepProps = { readonly flow: LinkFlow; readonly isReconnecting: boolean };

/** Holds the selected directory and format, so that going back a step keeps them. */
export function CurrentStep({ flow, isReconnecting }: CurrentStepProps): ReactElement {
  const { step, task } = flow;
  const lastLink = useAppSelector(selectLastLink);
  const storedFormat = useAppSelector((state) => state.settings.format);
  const [directoryPath, setDirectoryPath] = useState(
    lastLink?.directoryPath ?? DEFAULT_DIRECTORY_PATH,
  );
  const [format, setFormat] = useState(storedFormat);

  switch (step.name) {
    case "provider":
      return <ProviderStep onSelect={(provider) => flow.openStep({ name: "signIn", provider })} />;
    case "signIn":
      return (
        <SignInStep
          provider={step.provider}
          task={task}
          onSubmit={(options) => flow.submitSignIn(step.provider, options)}
        />
      );
    case "directory":
      return (
        <DirectoryStep
          key={directoryPath}
          syncFolder={step.provider.syncFolder}
          directoryPath={directoryPath}
          isOtherAccount={isReconnecting}
          task={task}
          onBrowse={(path) => {
            task.cancelTask();
            setDirectoryPath(path);
          }}
          onCreate={() => flow.openStep({ name: "newDirectory", provider: step.provider })}
          onSubmit={() => flow.submitDirectory({ providerId: step.provider.id, directoryPath })}
        />
      );
    case "newDirectory":
      return (
        <NewDirectoryStep
          parentPath={directoryPath}
          onSubmit={(path) => {
            setDirectoryPath(path);
            flow.closeStep();
          }}
        />
      );
    case "format":
      return (
        <FormatStep
          format={format}
          task={task}
          onChange={setFormat}
          onSubmit={() => flow.submitFormat(step.link, format)}
        />
      );
    case "device":
      return (
        <DeviceStep
          devices={step.devices}
          task={task}
          onSubmit={(restoredDevice) => flow.submitDevice({ ...step.options, restoredDevice })}
        />
      );
  }
}
