import { formatCount } from './formatCount';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const UNITS = [
  { name: 'year', durationMs: 365 * DAY_MS },
  { name: 'month', durationMs: 30 * DAY_MS },
  { name: 'week', durationMs: 7 * DAY_MS },
  { name: 'day', durationMs: DAY_MS },
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'minute', durationMs: MINUTE_MS },
];

export function formatRelativeTime(isoTimestamp: string, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(isoTimestamp);
  const unit = UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  return unit
    ? `${formatCount(Math.floor(elapsedMs / unit.durationMs), unit.name)} ago`
    : 'Just now';
}
