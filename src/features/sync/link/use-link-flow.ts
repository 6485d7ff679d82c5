import { useEffect, useState } from "react";

import type { ExchangeFormat } from "@/exchange/exchange-file";
import { useServices } from "@/services/services-context";
import type { SignInOptions, SyncProvider } from "@/services/sync-folder";
import { useAppStore } from "@/store/hooks";
import { refreshOtherDevices } from "@/store/sync/background-thunks";
import {
  discardUnusedSignIn,
  linkDirectory,
  listRestorableDevices,
  signInToProvider,
  type LinkOptions,
} from "@/store/sync/link-thunks";
import type { OtherDevice } from "@/store/sync/other-devices-slice";
import { selectSyncLink, type SyncLink } from "@/store/sync/sync-slice";

import { useLinkTask, type LinkTask } from "./use-link-task";

/** "reconnect" only signs in, and "folder" only changes the directory. */
export type LinkMode = "reconnect" | "folder";

type LinkStep =
  | { readonly name: "provider" }
  | { readonly name: "signIn" | "directory" | "newDirectory"; readonly provider: SyncProvider }
  | { readonly name: "format"; readonly link: SyncLink }
  | { readonly name: "device"; readonly options: LinkOptions; readonly devices: OtherDevice[] };

export type LinkFlow = {
  readonly step: LinkStep;
  readonly isFirstStep: boolean;
  readonly task: LinkTask;
  readonly outcome?: "linked" | "reconnected";
  readonly openStep: (step: LinkStep) => void;
  readonly closeStep: () => void;
  readonly submitSignIn: (provider: SyncProvider, options: SignInOptions) => void;
  readonly submitDirectory: (link: SyncLink) => void;
  readonly submitFormat: (link: SyncLink, format: ExchangeFormat) => void;
  readonly submitDevice: (options: LinkOptions) => void;
};

export function useLinkFlow(mode: LinkMode | undefined): LinkFlow {
  const store = useAppStore();
  const { syncProviders } = useServices();
  const task = useLinkTask();
  const [firstStep] = useState(() =>
    getFirstStep(mode, selectSyncLink(store.getState()), syncProviders),
  );
  const [laterSteps, setLaterSteps] = useState<readonly LinkStep[]>([]);
  const [outcome, setOutcome] = useState<LinkFlow["outcome"]>();
  const [signInProviderId, setSignInProviderId] = useState<string>();

  useEffect(
    () => () => {
      if (signInProviderId !== undefined) {
        void store.dispatch(discardUnusedSignIn(signInProviderId));
      }
    },
    [store, signInProviderId],
  );

  function openStep(step: LinkStep): void {
    task.cancelTask();
    setLaterSteps([...laterSteps, step]);
  }

  function closeStep(): void {
    task.cancelTask();
    setLaterSteps(laterSteps.slice(0, -1));
  }

  function submitSignIn(provider: SyncProvider, options: SignInOptions): void {
    setSignInProviderId(provider.id);
    task.startTask(async (signal) => {
      await store.dispatch(signInToProvider(provider, { ...options, signal }));
      if (mode === "reconnect" && selectSyncLink(store.getState())?.providerId === provider.id) {
        setOutcome("reconnected");
      } else if (!signal.aborted) {
        openStep({ name: "directory", provider });
      }
    });
  }

  function submitDirectory(link: SyncLink): void {
    if (mode === undefined) {
      openStep({ name: "format", link });
    } else {
      submitFormat(link, store.getState().settings.format);
    }
  }

  function submitFormat(link: SyncLink, format: ExchangeFormat): void {
    task.startTask(async (signal) => {
      const devices = await store.dispatch(listRestorableDevices(link));
      if (signal.aborted) {
        return;
      }
      if (devices.length > 0) {
        openStep({ name: "device", options: { link, format }, devices });
      } else {
        await completeLink({ link, format });
      }
    });
  }

  async function completeLink(options: LinkOptions): Promise<void> {
    await store.dispatch(linkDirectory(options));
    // The import that follows then compares the workbook with the farm's current master data.
    await store.dispatch(refreshOtherDevices());
    setOutcome("linked");
  }

  return {
    step: laterSteps.at(-1) ?? firstStep,
    isFirstStep: laterSteps.length === 0,
    task,
    outcome,
    openStep,
    closeStep,
    submitSignIn,
    submitDirectory,
    submitFormat,
    submitDevice: (options) => task.startTask(() => completeLink(options)),
  };
}

function getFirstStep(
  mode: LinkMode | undefined,
  link: SyncLink | undefined,
  providers: readonly SyncProvider[],
): LinkStep {
  const provider = providers.find(({ id }) => id === link?.providerId);
  if (mode === undefined || provider === undefined) {
    return { name: "provider" };
  }
  return { name: mode === "folder" ? "directory" : "signIn", provider };
}
