import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";

import type { Timestamp } from "@/domain/local-date";
import { EMPTY_MASTER_DATA, mergeMasterData, type MasterData } from "@/domain/master-data";
import { isEqualContent } from "@/domain/revision";

export type LastImport = {
  readonly importedAt: Timestamp;
  /** The `DirectoryEntry.version` of masterdata.xlsx. It is absent for a picked file. */
  readonly fileVersion?: string;
};

type MasterDataState = { readonly items: MasterData; readonly lastImport?: LastImport };

const initialState: MasterDataState = { items: EMPTY_MASTER_DATA };

export const masterDataSlice = createSlice({
  name: "masterData",
  initialState,
  reducers: {
    /** Adds the items and replaces those with an older revision. */
    masterDataMerged(state, action: PayloadAction<Partial<MasterData>>) {
      const items = current(state.items);
      const mergedItems = mergeMasterData([items, { ...EMPTY_MASTER_DATA, ...action.payload }]);
      if (!isEqualContent(mergedItems, items)) {
        state.items = mergedItems;
      }
    },
    importRecorded(state, action: PayloadAction<LastImport>) {
      state.lastImport = action.payload;
    },
  },
  selectors: {
    selectMasterData: (state): MasterData => state.items,
    selectLastImport: (state): LastImport | undefined => state.lastImport,
  },
});

export const { masterDataMerged, importRecorded } = masterDataSlice.actions;
export const { selectMasterData, selectLastImport } = masterDataSlice.selectors;
