import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns, for example, "1 word" or "1,268 characters". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Rounds up, so a size above a limit never reads as equal to that limit. */
export function formatMegabytes(byteCount: number): string {
  return `${formatNumber(Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10)} MB`;
}

export function formatTimeOfDay(timestamp: number): string {
  return format(timestamp, 'H:mm');
}

/** Returns "Today", "Yesterday" or a date such as "Mon, Jan 4". */
export function formatDay(timestamp: number, now = Date.now()): string {
  return (
    ['Today', 'Yesterday'][differenceInCalendarDays(now, timestamp)] ??
    format(timestamp, 'EEE, MMM d')
  );
}

/** Returns the shortest unambiguous form: "9:38", "Mon", "Jan 2" or "Jan 2, 2025". */
export function formatShortDate(timestamp: number, now = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) {
    return formatTimeOfDay(timestamp);
  }
  if (dayCount > 0 && dayCount < 7) {
    return format(timestamp, 'EEE');
  }
  return format(
    timestamp,
    isSameYear(now, timestamp) ? 'MMM d' : 'MMM d, yyyy',
  );
}
