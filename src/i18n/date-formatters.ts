import type { Locale } from "date-fns";
import { format } from "date-fns/format";

import {
  countDaysBetween,
  getSeason,
  parseLocalDate,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type Timestamp,
} from "@/domain/local-date";

import type { Translate } from "./translator";

export type DateStyle = "dayMonth" | "dayMonthYear" | "day" | "weekday" | "month" | "shortMonth";

export type DateFormatters = {
  /** By style: "22 Aug", "22 Aug 2026", "22", "Sat", "August", "Aug". */
  readonly formatDate: (date: LocalDate, style: DateStyle) => string;
  /** "22 Aug", with the year only if it differs from the year of `referenceDate`. */
  readonly formatShortDate: (date: LocalDate, referenceDate: LocalDate) => string;
  /** "Today, 10 Aug", "Yesterday, 9 Aug" or "Sat 1 Aug". */
  readonly formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** For use inside a sentence: "today, 06:42", "yesterday, 19:05" or "1 Aug, 19:05". */
  readonly formatTimestamp: (timestamp: Timestamp, today: LocalDate) => string;
};

export function createDateFormatters(
  locale: Locale,
  dayMonthPattern: string,
  t: Translate,
): DateFormatters {
  const patterns: Record<DateStyle, string> = {
    dayMonth: dayMonthPattern,
    dayMonthYear: `${dayMonthPattern} yyyy`,
    day: "d",
    weekday: "ccc",
    month: "LLLL",
    shortMonth: "LLL",
  };
  const relativeDayNames = new Map([
    [-1, t("common.yesterday")],
    [0, t("common.today")],
    [1, t("common.tomorrow")],
  ]);

  function formatDate(date: LocalDate, style: DateStyle): string {
    const text = format(parseLocalDate(date), patterns[style], { locale });
    // Italian month and weekday names are lowercase unless they start a label.
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatShortDate(date: LocalDate, referenceDate: LocalDate): string {
    const isSameYear = getSeason(date) === getSeason(referenceDate);
    return formatDate(date, isSameYear ? "dayMonth" : "dayMonthYear");
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const dayName = relativeDayNames.get(countDaysBetween(today, date));
    const prefix = dayName === undefined ? formatDate(date, "weekday") : `${dayName},`;
    return `${prefix} ${formatShortDate(date, today)}`;
  }

  function formatTimestamp(timestamp: Timestamp, today: LocalDate): string {
    const instant = new Date(timestamp);
    const date = toLocalDate(instant);
    const time = toLocalTime(instant);
    switch (countDaysBetween(date, today)) {
      case 0:
        return t("common.todayAt", { time });
      case 1:
        return t("common.yesterdayAt", { time });
      default:
        return `${formatShortDate(date, today)}, ${time}`;
    }
  }

  return { formatDate, formatShortDate, formatRelativeDate, formatTimestamp };
}
