import { router, type Href } from "expo-router";

import type { ApplicationRecord, RecordType } from "@/domain/record";

export function openRecord(recordId: string): void {
  router.navigate({ pathname: "/records/[recordId]", params: { recordId } });
}

export function openNewRecord(type: RecordType): void {
  router.navigate({ pathname: "/records/new", params: { type } });
}

export function createRepeatHref({ type, id }: ApplicationRecord): Href {
  return { pathname: "/records/new", params: { type, repeatedId: id } };
}
