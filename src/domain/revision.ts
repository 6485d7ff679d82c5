import isDeepEqual from "fast-deep-equal";
import toCanonicalJson from "fast-json-stable-stringify";
import { z } from "zod";

export const revisionSchema = z.int().nonnegative();

type Revisioned = { readonly id: string; readonly revision: number };

/** The result exceeds `previousRevision` even if the device clock was set back. */
export function createRevision(previousRevision: number | undefined, now: Date): number {
  return Math.max((previousRevision ?? 0) + 1, now.getTime());
}

/**
 * Returns true if `candidate` replaces `current`. Two devices whose clocks are behind can assign
 * the same revision to different content; the content then decides, so all readers agree.
 */
export function isNewerRevision(
  candidate: { readonly revision: number },
  current: { readonly revision: number } | undefined,
): boolean {
  if (current === undefined) {
    return true;
  }
  if (candidate.revision !== current.revision) {
    return candidate.revision > current.revision;
  }
  return (
    !isEqualContent(candidate, current) && toCanonicalJson(candidate) > toCanonicalJson(current)
  );
}

/** Compares as JSON does, except that key order is ignored. */
export function isEqualContent(first: unknown, second: unknown): boolean {
  return isDeepEqual(first, second) || toCanonicalJson(first) === toCanonicalJson(second);
}

/** Keeps the newest revision of each id, in order of first appearance. */
export function mergeByRevision<Item extends Revisioned>(
  sources: readonly (readonly Item[])[],
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const source of sources) {
    for (const item of source) {
      if (isNewerRevision(item, itemsById.get(item.id))) {
        itemsById.set(item.id, item);
      }
    }
  }
  return itemsById;
}
