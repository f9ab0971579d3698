import type { ParseResult } from './inputParsing';
import { isWithinLimit, LIMITS } from './limits';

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

/** The decimal pad has no colon, so typed digits fill a time from the right: "130" is "1:30". */
export function maskDurationText(text: string): string {
  const digits = text.replace(/\D/g, '').replace(/^0+/, '');
  if (digits === '') return '';
  const paddedDigits = digits.padStart(3, '0');
  return [paddedDigits.slice(0, -4), paddedDigits.slice(-4, -2), paddedDigits.slice(-2)]
    .filter((part) => part !== '')
    .join(':');
}

/**
 * Parses the digits of `text`, as `maskDurationText` displays them, to seconds. A part above 59
 * carries into the next one, so "0:90" is 90. Blank `text` parses to null.
 */
export function parseDurationInput(text: string): ParseResult<number | null> {
  const maskedText = maskDurationText(text);
  if (maskedText === '') return { ok: true, value: null };

  const durationSec = maskedText.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  if (!isWithinLimit(durationSec, LIMITS.durationSec)) {
    const { min, max } = LIMITS.durationSec;
    return {
      ok: false,
      message: `Enter a time between ${formatDuration(min)} and ${formatDuration(max)}.`,
    };
  }
  return { ok: true, value: durationSec };
}
