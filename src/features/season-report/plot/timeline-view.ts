import { getDaysInMonth } from "date-fns/getDaysInMonth";

import { groupBy } from "@/domain/collections";
import { getSeason, parseLocalDate, type LocalDate } from "@/domain/local-date";
import type { PlotRecord } from "@/domain/season-report/plot-records";
import type { WaitingInterval } from "@/domain/season-report/waiting-intervals";
import type { Localization } from "@/i18n/localization";

/** The axis always covers March to September, as zero-based month indexes. */
const GROWING_MONTH_RANGE = [2, 8];

export type TimelineInput = {
  readonly season: number;
  readonly today: LocalDate;
  /** Newest first. */
  readonly records: readonly PlotRecord[];
  readonly waitingIntervals: readonly WaitingInterval[];
};

/** A position is a fraction of the axis, on which all months have the same width. */
export type TimelineView = {
  readonly monthLabels: readonly string[];
  readonly marks: readonly { readonly record: PlotRecord; readonly position: number }[];
  readonly waitingSpans: readonly { readonly start: number; readonly end: number }[];
  readonly todayPosition?: number;
  /** The text alternative of the chart. */
  readonly description: string;
};

export function createTimelineView(input: TimelineInput, localization: Localization): TimelineView {
  const { season, today, records, waitingIntervals } = input;
  const isTodayVisible = getSeason(today) === season;
  const intervals = waitingIntervals.map(({ startDate, endDate }) => ({
    startDate: getSeason(startDate) < season ? `${season}-01-01` : startDate,
    endDate: getSeason(endDate) > season ? `${season}-12-31` : endDate,
  }));
  const monthIndexes = [
    ...records.map((record) => record.date),
    ...intervals.flatMap(({ startDate, endDate }) => [startDate, endDate]),
    ...(isTodayVisible ? [today] : []),
  ].map((date) => parseLocalDate(date).getMonth());
  const firstMonthIndex = Math.min(...GROWING_MONTH_RANGE, ...monthIndexes);
  const monthCount = Math.max(...GROWING_MONTH_RANGE, ...monthIndexes) - firstMonthIndex + 1;

  function calculatePosition(date: LocalDate): number {
    const day = parseLocalDate(date);
    const monthFraction = (day.getDate() - 0.5) / getDaysInMonth(day);
    return (day.getMonth() - firstMonthIndex + monthFraction) / monthCount;
  }

  return {
    monthLabels: Array.from({ length: monthCount }, (_, offset) => {
      const month = String(firstMonthIndex + offset + 1).padStart(2, "0");
      return localization.formatDate(`${season}-${month}-01`, "shortMonth");
    }),
    marks: records.map((record) => ({ record, position: calculatePosition(record.date) })),
    waitingSpans: intervals.map(({ startDate, endDate }) => ({
      start: calculatePosition(startDate),
      end: calculatePosition(endDate),
    })),
    todayPosition: isTodayVisible ? calculatePosition(today) : undefined,
    description: describeTimeline(input, localization),
  };
}

function describeTimeline(
  { records, waitingIntervals }: TimelineInput,
  { t, formatDate }: Localization,
): string {
  const recordsByType = groupBy([...records].reverse(), (record) => record.type);
  const recordSentences = [...recordsByType].map(([type, typeRecords]) => {
    const dates = typeRecords.map((record) => formatDate(record.date, "dayMonth"));
    return `${t(`terms.count.${type}`, { count: dates.length })}: ${dates.join(", ")}`;
  });
  const waitingSentences = waitingIntervals.map(({ startDate, endDate }) =>
    t("seasonReport.timeline.waitingInterval", {
      start: formatDate(startDate, "dayMonth"),
      end: formatDate(endDate, "dayMonth"),
    }),
  );
  return [t("seasonReport.timeline.title"), ...recordSentences, ...waitingSentences].join(". ");
}
