import type { ParseResult } from './inputParsing';
import { isWithinLimit, LIMITS, type Limit } from './limits';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats the time of a set, rest or timer: "0:45", "24:18" or "1:05:00". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats the length of a session: "45 s", "58 min", "1 h 5 min" or "2 h". */
export function formatSessionDuration(durationSec: number): string {
  if (durationSec < 60) return `${Math.floor(durationSec)} s`;

  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Parses "90", "1:30" or "1:05:00" to seconds. Blank `text` parses to null. */
export function parseDurationInput(
  text: string,
  limit: Limit = LIMITS.durationSec,
): ParseResult<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: true, value: null };
  if (!/^\d+(:[0-5]\d){0,2}$/.test(trimmedText)) {
    return { ok: false, message: 'Enter a time in minutes and seconds, like 1:30.' };
  }

  const durationSec = trimmedText.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  if (!isWithinLimit(durationSec, limit)) {
    return {
      ok: false,
      message: `Enter a time between ${formatDuration(limit.min)} and ${formatDuration(limit.max)}.`,
    };
  }
  return { ok: true, value: durationSec };
}
