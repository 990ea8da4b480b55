import dayjs from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);

const CLOCK_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

// Constructing a formatter is slow on Hermes.
const formattersByTimezone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...CLOCK_OPTIONS, timeZone });
  } catch {
    // An older phone lacks newer names, such as Europe/Kyiv. Its own timezone is the best guess.
    return new Intl.DateTimeFormat('en-US', CLOCK_OPTIONS);
  }
}

/**
 * Returns a Day.js object in UTC mode whose fields are the wall-clock time of `timestamp` in the
 * IANA `timezone`. Day.js's timezone plugin depends on `formatToParts`, whose part types Hermes
 * on iOS gets wrong after a zone name such as "GMT+2".
 */
export function toLocalTime(timestamp, timezone) {
  if (!formattersByTimezone.has(timezone)) {
    formattersByTimezone.set(timezone, createFormatter(timezone));
  }
  const text = formattersByTimezone.get(timezone).format(new Date(timestamp));
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // Some engines format midnight as hour 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** Returns "Today", "Yesterday", "8 Jan" or, in another year, "8 Jan 2025". */
export function formatDay(timestamp, timezone) {
  const date = toLocalTime(timestamp, timezone).startOf('day');
  const today = toLocalTime(Date.now(), timezone).startOf('day');
  const dayCount = today.diff(date, 'day');
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return date.format(date.year() === today.year() ? 'D MMM' : 'D MMM YYYY');
}

/** Returns "Today, 13:42" or "8 Jan, 09:05". */
export function formatDateTime(timestamp, timezone) {
  return `${formatDay(timestamp, timezone)}, ${toLocalTime(timestamp, timezone).format('HH:mm')}`;
}

/** Returns "Just now", "12 min" or "3 h" for a recent `timestamp`, and its day otherwise. */
export function formatRelativeTime(timestamp, timezone) {
  const minuteCount = dayjs().diff(timestamp, 'minute');
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  const day = formatDay(timestamp, timezone);
  return day === 'Today' ? `${Math.floor(minuteCount / 60)} h` : day;
}

/** Formats the time of this phone's last fetch, in the phone's own timezone. */
export function formatUpdateTime(timestamp) {
  const time = dayjs(timestamp);
  return time.format(time.isSame(dayjs(), 'day') ? 'HH:mm' : 'D MMM, HH:mm');
}
