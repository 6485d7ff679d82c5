import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";

/** A calendar date without a time zone, as `yyyy-MM-dd`. String order is date order. */
export type LocalDate = string;

/** A wall-clock time without a time zone, as `HH:mm`. */
export type LocalTime = string;

/** An instant in ISO 8601 format, in UTC. */
export type Timestamp = string;

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
export const timestampSchema = z.iso.datetime();

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, "HH:mm");
}

/** Returns noon of `date` in the device's time zone. No daylight saving change skips noon. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function getSeason(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** A record may be dated at most one day after `today`. */
export function getMaxRecordDate(today: LocalDate): LocalDate {
  return addCalendarDays(today, 1);
}
