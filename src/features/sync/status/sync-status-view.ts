import type { LocalDate, Timestamp } from "@/domain/local-date";
import type { Localization } from "@/i18n/localization";
import type { Translate } from "@/i18n/translator";
import type { FileProblem } from "@/store/sync/known-file";
import type { SendStep } from "@/store/sync/send-status-slice";
import type { SyncRun } from "@/store/sync/sync-run";

import { formatLastSend, formatOfflineTitle, formatRunTitle } from "../sync-texts";

export type SyncStatus = {
  readonly isLinked: boolean;
  readonly isOnline: boolean;
  readonly unsentCount: number;
  readonly fileProblems: readonly FileProblem[];
  readonly sendStep?: SendStep;
  readonly failedRun?: SyncRun;
  readonly lastSendAt?: Timestamp;
};

export type StatusNotice = {
  readonly kind: "notLinked" | "sending" | "offline" | "waiting" | "sent" | "warning" | "error";
  readonly title: string;
  readonly message: string;
};

/** The first notice is the overall state. Any further ones are problems that exist beside it. */
export function listStatusNotices(
  status: SyncStatus,
  localization: Localization,
  today: LocalDate,
): StatusNotice[] {
  const { t } = localization;
  const { isLinked, isOnline, unsentCount, sendStep, failedRun, lastSendAt } = status;
  if (!isLinked) {
    return [
      {
        kind: "notLinked",
        title: t("sync.status.notLinked"),
        message: t("sync.status.notLinkedMessage"),
      },
    ];
  }

  const notices: StatusNotice[] = [];
  const message = formatLastSend(lastSendAt, localization, today);
  if (sendStep !== undefined) {
    notices.push({
      kind: "sending",
      title: t("sync.status.sending"),
      message: t(`sync.steps.${sendStep}`),
    });
  } else if (!isOnline) {
    notices.push({ kind: "offline", title: formatOfflineTitle(unsentCount, t), message });
  } else if (failedRun === undefined) {
    notices.push({ ...describeQueue(status, t), message });
  }
  if (failedRun !== undefined && sendStep === undefined) {
    notices.push(describeFailedRun(failedRun, t));
  }
  return [...notices, ...status.fileProblems.map((problem) => describeFileProblem(problem, t))];
}

function describeQueue(
  { unsentCount, lastSendAt }: SyncStatus,
  t: Translate,
): Omit<StatusNotice, "message"> {
  if (unsentCount > 0) {
    return { kind: "waiting", title: t("sync.status.waiting", { count: unsentCount }) };
  }
  return lastSendAt === undefined
    ? { kind: "waiting", title: t("sync.status.ready") }
    : { kind: "sent", title: t("sync.status.allSent") };
}

function describeFailedRun(run: SyncRun, t: Translate): StatusNotice {
  const { errorCode = "unknown" } = run;
  const cause = t(`sync.errors.${errorCode}.title`);
  const remedy = t(`sync.errors.${errorCode}.message`);
  return run.result === "partial"
    ? { kind: "warning", title: formatRunTitle(run, t), message: `${cause}. ${remedy}` }
    : { kind: "error", title: cause, message: `${t("sync.entriesAreSafe")} ${remedy}` };
}

function describeFileProblem({ fileName, errorCode }: FileProblem, t: Translate): StatusNotice {
  const titleKey = errorCode === "missing" ? "missingTitle" : "unreadableTitle";
  const messageKey = errorCode === "malformed" || errorCode === "invalid" ? "damaged" : errorCode;
  return {
    kind: "warning",
    title: t(`sync.fileProblem.${titleKey}`, { fileName }),
    message: t(`sync.fileProblem.${messageKey}`),
  };
}
