import { zeroPad } from "./text";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** An instant, with the zone that the phone was in. */
export interface Moment {
  createdAt: string;
  /** East of Greenwich is positive. */
  tzOffsetMin: number;
  tzName: string;
}

export function momentAt(epochMs: number): Moment {
  // Hermes's Date keeps the offset it started with, so a traveller's would be wrong. A new
  // formatter looks the zone up afresh.
  const formatter = new Intl.DateTimeFormat("en-US", {
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
  const date = new Date(epochMs);
  const parts = formatter.formatToParts(date);
  const part = (type: string): number => Number(parts.find((each) => each.type === type)?.value);
  // Some engines print midnight as 24.
  const hour = part("hour") % 24;
  const wallMs = Date.UTC(part("year"), part("month") - 1, part("day"), hour, part("minute"));
  const offset = wallMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
  return {
    createdAt: date.toISOString(),
    tzOffsetMin: Number.isNaN(offset) ? -date.getTimezoneOffset() : offset,
    tzName: formatter.resolvedOptions().timeZone,
  };
}

/** The date as YYYY-MM-DD and the time as HH:mm:ss, on a clock `offsetMin` ahead of UTC. */
export function wallClock(iso: string, offsetMin: number): { date: string; time: string } {
  const shifted = new Date(Date.parse(iso) + offsetMin * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 19) };
}

export function formatOffset(offsetMin: number): string {
  const minutes = Math.abs(offsetMin);
  const sign = offsetMin < 0 ? "-" : "+";
  return `${sign}${zeroPad(Math.floor(minutes / 60), 2)}:${zeroPad(minutes % 60, 2)}`;
}

export function formatLocalTime({ createdAt, tzOffsetMin }: Moment): string {
  const { date, time } = wallClock(createdAt, tzOffsetMin);
  return `${date} ${time} ${formatOffset(tzOffsetMin)}`;
}

export function formatUtc(iso: string): string {
  const { date, time } = wallClock(iso, 0);
  return `${date} ${time}Z`;
}

/** "Today 14:32", "Jan 5, 17:20" or "Jan 5, 2026, 17:20", on the clock where it happened. */
export function formatShortTime(moment: Moment, now: Moment): string {
  const { date, time } = wallClock(moment.createdAt, moment.tzOffsetMin);
  const today = wallClock(now.createdAt, now.tzOffsetMin).date;
  const clock = time.slice(0, 5);
  if (date === today) return `Today ${clock}`;
  const [year, month, day] = date.split("-");
  const monthDay = `${MONTHS[Number(month) - 1]} ${Number(day)}`;
  return today.startsWith(`${year}-`) ? `${monthDay}, ${clock}` : `${monthDay}, ${year}, ${clock}`;
}

/** Rounded up, so that nothing looks fresher than it was. */
export function formatAge(ms: number): string {
  if (ms <= 2 * MINUTE_MS) return `${Math.ceil(ms / 1000)} s`;
  if (ms <= 2 * HOUR_MS) return `${Math.ceil(ms / MINUTE_MS)} min`;
  if (ms <= 2 * DAY_MS) return `${Math.ceil(ms / HOUR_MS)} h`;
  return `${Math.ceil(ms / DAY_MS)} days`;
}
