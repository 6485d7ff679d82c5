import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";

import type { Timestamp } from "@/domain/local-date";
import { isEqualContent } from "@/domain/revision";

import type { FileProblem, KnownFile } from "./known-file";
import type { SyncErrorCode, SyncRun } from "./sync-run";

export const MAX_RUN_COUNT = 30;

/** The exchange directory that this device is linked to. It holds no credentials. */
export type SyncLink = { readonly providerId: string; readonly directoryPath: string };

type DirectoryState = {
  readonly knownFiles: KnownFile[];
  readonly fileProblems: FileProblem[];
  /**
   * The imported version of masterdata.xlsx, if the scan listed a different one. Versions have no
   * order, so the listed one could not tell whether an import after the scan is newer.
   */
  readonly outdatedImportVersion?: string;
};

/** By season, the hash of the inputs of the files last written. Null means unknown content. */
type SeasonHashes = Readonly<Record<number, number | null>>;

type SyncSliceState = {
  readonly link?: SyncLink;
  /** The directory that the fields below describe. Unlinking keeps it. */
  readonly lastLink?: SyncLink;
  readonly directory: DirectoryState;
  readonly seasonHashes: SeasonHashes;
  /** The content hash of the last upload and, until that succeeds, of the content before it. */
  readonly uploadedHashes: number[];
  readonly lastSendAt?: Timestamp;
  /** The latest run, while its error is unresolved. */
  readonly failedRun?: SyncRun;
  /** Newest first. */
  readonly runs: SyncRun[];
};

const initialState: SyncSliceState = {
  directory: { knownFiles: [], fileProblems: [] },
  seasonHashes: {},
  uploadedHashes: [],
  runs: [],
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    linkChanged(state, action: PayloadAction<SyncLink | undefined>) {
      state.link = action.payload;
      state.lastLink = action.payload ?? state.lastLink;
      delete state.failedRun;
    },
    destinationChanged: (state): SyncSliceState => ({ ...initialState, runs: state.runs }),
    directoryScanned(state, action: PayloadAction<DirectoryState>) {
      if (!isEqualContent(current(state.directory), action.payload)) {
        state.directory = action.payload;
      }
    },
    knownFileStored({ directory }, { payload: file }: PayloadAction<KnownFile>) {
      const otherFiles = directory.knownFiles.filter(({ fileName }) => fileName !== file.fileName);
      directory.knownFiles = [...otherFiles, file];
      directory.fileProblems = directory.fileProblems.filter(
        ({ fileName }) => fileName !== file.fileName,
      );
    },
    seasonHashStored(state, action: PayloadAction<{ season: number; hash: number | null }>) {
      state.seasonHashes[action.payload.season] = action.payload.hash;
    },
    /** These seasons may have files, which must be emptied if their last record moves away. */
    remoteSeasonsFound(state, action: PayloadAction<readonly number[]>) {
      for (const season of new Set(action.payload)) {
        state.seasonHashes[season] ??= null;
      }
    },
    seasonHashesInvalidated(state, action: PayloadAction<{ firstSeason: number }>) {
      for (const season of Object.keys(state.seasonHashes).map(Number)) {
        if (season >= action.payload.firstSeason) {
          state.seasonHashes[season] = null;
        }
      }
    },
    uploadStarted(state, action: PayloadAction<{ previousHash?: number; contentHash: number }>) {
      const { previousHash, contentHash } = action.payload;
      state.uploadedHashes = [contentHash, previousHash].filter((hash) => hash !== undefined);
    },
    deviceFileSent(state, action: PayloadAction<{ sentAt: Timestamp; contentHash: number }>) {
      state.lastSendAt = action.payload.sentAt;
      state.uploadedHashes = [action.payload.contentHash];
    },
    runFinished(state, { payload: run }: PayloadAction<SyncRun>) {
      const olderRuns = isRepetition(run, state.runs[0]) ? state.runs.slice(1) : state.runs;
      state.runs = [run, ...olderRuns.filter(isSignificant)].slice(0, MAX_RUN_COUNT);
      state.failedRun = run.result === "ok" ? undefined : run;
    },
    errorResolved(state, action: PayloadAction<SyncErrorCode>) {
      if (state.failedRun?.errorCode === action.payload) {
        delete state.failedRun;
      }
    },
  },
  selectors: {
    selectSyncLink: (state): SyncLink | undefined => state.link,
    selectLastLink: (state): SyncLink | undefined => state.lastLink,
    selectKnownFiles: (state): readonly KnownFile[] => state.directory.knownFiles,
    selectFileProblems: (state): readonly FileProblem[] => state.directory.fileProblems,
    selectSeasonHashes: (state): SeasonHashes => state.seasonHashes,
    selectLastSendAt: (state): Timestamp | undefined => state.lastSendAt,
    selectSyncRuns: (state): readonly SyncRun[] => state.runs,
  },
});

export const {
  linkChanged,
  destinationChanged,
  directoryScanned,
  knownFileStored,
  seasonHashStored,
  remoteSeasonsFound,
  seasonHashesInvalidated,
  uploadStarted,
  deviceFileSent,
  runFinished,
  errorResolved,
} = syncSlice.actions;
export const {
  selectSyncLink,
  selectLastLink,
  selectKnownFiles,
  selectFileProblems,
  selectSeasonHashes,
  selectLastSendAt,
  selectSyncRuns,
} = syncSlice.selectors;

/** A successful run that sent no records stays in the history only while it is the latest. */
function isSignificant(run: SyncRun): boolean {
  return run.sentCount > 0 || run.result !== "ok";
}

function isRepetition(run: SyncRun, previousRun: SyncRun | undefined): boolean {
  return previousRun?.sentCount === 0 && previousRun.errorCode === run.errorCode;
}
