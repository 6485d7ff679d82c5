// Every device can edit master data and the farm profile. They merge field by field, so that an
// opening stock entered on one device cannot revert the waiting days changed on another.

import { z } from "zod";

import { createRevision, isEqualContent, isNewerRevision, revisionSchema } from "./revision";

export const fieldRevisionsSchema = z.object({
  /** The revision of the latest change to any field. */
  revision: revisionSchema,
  /** The revision of every field that `fieldRevisions` lacks. The default is `revision`. */
  baseRevision: revisionSchema.optional(),
  fieldRevisions: z.record(z.string(), revisionSchema).optional(),
});

export type FieldRevisions = z.infer<typeof fieldRevisionsSchema>;

type Fields = Readonly<Record<string, unknown>>;

/** Returns `content` with a new revision for each field that differs, or undefined if none does. */
export function reviseFields<Content extends object>(
  previous: (Fields & FieldRevisions) | undefined,
  content: Content,
  now: Date,
): (Content & FieldRevisions) | undefined {
  const revision = createRevision(previous?.revision, now);
  if (previous === undefined) {
    return { ...content, revision };
  }
  const changedNames = listFieldNames(previous, content).filter(
    (name) => previous[name] !== Reflect.get(content, name),
  );
  if (changedNames.length === 0) {
    return undefined;
  }
  return {
    ...content,
    revision,
    baseRevision: getBaseRevision(previous),
    fieldRevisions: {
      ...previous.fieldRevisions,
      ...Object.fromEntries(changedNames.map((name) => [name, revision])),
    },
  };
}

/** Takes each field from the side that changed it last. Returns `current` if nothing changes. */
export function mergeFields<Item extends Fields & FieldRevisions>(
  current: Item,
  incoming: Item,
): Item {
  if (isEqualContent(current, incoming)) {
    return current;
  }
  const baseRevision = Math.max(getBaseRevision(current), getBaseRevision(incoming));
  const fields: Record<string, unknown> = {};
  const fieldRevisions: Record<string, number> = {};
  // A cleared field is absent from an item, but still has a revision.
  for (const name of listFieldNames(
    { ...current.fieldRevisions, ...current },
    { ...incoming.fieldRevisions, ...incoming },
  )) {
    const [currentField, incomingField] = [getField(current, name), getField(incoming, name)];
    const field = isNewerRevision(incomingField, currentField) ? incomingField : currentField;
    fields[name] = field.value;
    if (field.revision > baseRevision) {
      fieldRevisions[name] = field.revision;
    }
  }
  const revision = Math.max(current.revision, incoming.revision);
  const merged = {
    ...fields,
    revision,
    ...(revision > baseRevision && { baseRevision, fieldRevisions }),
  } as Item;
  return isEqualContent(merged, current) ? current : merged;
}

/** `isSet` sorts first, so on equal revisions a value wins against an absent one. */
function getField(
  item: Fields & FieldRevisions,
  name: string,
): { isSet: boolean; revision: number; value: unknown } {
  const value = item[name];
  return {
    isSet: value !== undefined,
    revision: item.fieldRevisions?.[name] ?? getBaseRevision(item),
    value,
  };
}

function getBaseRevision(item: FieldRevisions): number {
  return item.baseRevision ?? item.revision;
}

function listFieldNames(first: object, second: object): string[] {
  return Object.keys({ ...first, ...second }).filter(
    (name) => !(name in fieldRevisionsSchema.shape),
  );
}
