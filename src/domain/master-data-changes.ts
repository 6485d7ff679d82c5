import type { MasterDataCollection, MasterDataItem } from "./master-data";
import { createRevision, isEqualContent } from "./revision";

export const MASTER_DATA_COLLECTIONS = [
  "plots",
  "products",
  "operators",
] as const satisfies readonly MasterDataCollection[];

/** Returns `content` with the next revision, or undefined if it does not differ from `previous`. */
export function reviseItem<Content extends object>(
  previous: MasterDataItem | undefined,
  content: Content,
  now: Date,
): (Content & { revision: number }) | undefined {
  const isUnchanged =
    previous !== undefined && isEqualContent({ ...content, revision: previous.revision }, previous);
  return isUnchanged
    ? undefined
    : { ...content, revision: createRevision(previous?.revision, now) };
}
