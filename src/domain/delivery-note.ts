import type { FarmBook } from "./farm-book";
import { getSeason } from "./local-date";
import type { HarvestDelivery } from "./record";
import { normalizeText } from "./text";

type DeliveryNote = Pick<HarvestDelivery, "noteNo" | "receiver">;

/** Two deliveries of one season with equal keys are the same delivery note. */
export function createDeliveryNoteKey({ noteNo, receiver }: DeliveryNote): string {
  return `${normalizeText(noteNo)}\n${normalizeText(receiver)}`;
}

/** Returns another delivery of the same season, from any device, with the same delivery note. */
export function findDuplicateDelivery(
  book: FarmBook,
  delivery: DeliveryNote & Pick<HarvestDelivery, "id" | "date">,
): HarvestDelivery | undefined {
  const key = createDeliveryNoteKey(delivery);
  return book
    .listRecords("harvestDelivery", getSeason(delivery.date))
    .find((other) => other.id !== delivery.id && createDeliveryNoteKey(other) === key);
}
