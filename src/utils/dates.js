import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** Returns `timestamp` as a Day.js object in the IANA `timezone` of a location. */
export function toLocalTime(timestamp, timezone) {
  return dayjs(timestamp).tz(timezone);
}

function toCalendarDate(localTime) {
  return dayjs.utc(localTime.format('YYYY-MM-DD'));
}

/** Returns "Today", "Yesterday", "8 Jan" or, in another year, "8 Jan 2025". */
export function formatDay(timestamp, timezone) {
  const date = toCalendarDate(toLocalTime(timestamp, timezone));
  const today = toCalendarDate(toLocalTime(Date.now(), timezone));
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
