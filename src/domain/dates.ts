import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { LocalDate, Timestamp } from './types';
import { strings } from '../locales/en';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the first instant of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function calculateDaysLeft(movingDate: LocalDate, today: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(movingDate), parseLocalDate(today));
}

export function calculateMsUntilTomorrow(now: Date): number {
  return startOfDay(addDays(now, 1)).getTime() - now.getTime();
}

export function formatCountdown(daysLeft: number): string {
  if (daysLeft > 0) return strings.countdown.daysLeft(daysLeft);
  if (daysLeft < 0) return strings.countdown.daysAgo(-daysLeft);
  return strings.countdown.movingDay;
}

/** Formats `date` as "Tue, Feb 9", with the year when it differs from that of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const day = parseLocalDate(date);
  return format(day, isSameYear(day, parseLocalDate(today)) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}
