import type { FarmBook } from "../farm-book";
import { findUnexpiredRestrictions } from "../harvest-restriction";
import { getSeason, type LocalDate } from "../local-date";
import type { PlotSnapshot } from "../snapshot";
import { compareCodeUnits } from "../text";

/** `endDate` is exclusive: it is the earliest harvest date. */
export type WaitingInterval = { readonly startDate: LocalDate; readonly endDate: LocalDate };

/** Returns the known waiting periods on `plot` that intersect `season`, merged, oldest first. */
export function listWaitingIntervals(
  book: FarmBook,
  plot: PlotSnapshot,
  season: number,
): WaitingInterval[] {
  const intervals = findUnexpiredRestrictions(book, plot, `${season}-01-01`)
    .filter(({ status, spray }) => status === "waiting" && getSeason(spray.date) <= season)
    .flatMap(({ spray, period: { longest } }) =>
      longest ? { startDate: spray.date, endDate: longest.earliestHarvestDate } : [],
    )
    .sort((first, second) => compareCodeUnits(first.startDate, second.startDate));

  const mergedIntervals: typeof intervals = [];
  for (const interval of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous === undefined || interval.startDate > previous.endDate) {
      mergedIntervals.push(interval);
    } else if (interval.endDate > previous.endDate) {
      previous.endDate = interval.endDate;
    }
  }
  return mergedIntervals;
}
