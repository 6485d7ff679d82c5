import type { FarmProfile } from "./farm-profile";
import { indexMasterData, type MasterData, type MasterDataIndex } from "./master-data";
import type { FarmRecord } from "./record";
import { createRecordIndex, createRecordPartition, type RecordIndex } from "./record-index";

/** All data of a farm, merged from its devices. It is the input of every rule, total and export. */
export type FarmBook = RecordIndex & {
  readonly profile: FarmProfile;
  readonly masterData: MasterDataIndex;
};

export type FarmBookContent = {
  readonly profile: FarmProfile;
  readonly masterData: MasterData;
  readonly records: readonly FarmRecord[];
};

export function createFarmBook({ profile, masterData, records }: FarmBookContent): FarmBook {
  return {
    profile,
    masterData: indexMasterData(masterData),
    ...createRecordIndex([createRecordPartition(records)]),
  };
}
