import { differenceInHours } from 'date-fns/differenceInHours';
import * as v from 'valibot';

import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { ErrorCode, TrainerInvite } from '../../api/generated';
import { formatQuantity } from '../../domain/numbers';
import { LINK_PREFIX } from '../links/linkUrls';

const HOURS_PER_DAY = 24;

const INVITE_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invite_not_found: 'That code isn’t right. Check it and try again.',
  invite_expired: 'That code has expired or was cancelled. Ask your trainer for a new one.',
  invite_used: 'That code has already been used. Ask your trainer for a new one.',
  own_invite: 'That’s your own code. Send it to the client you want to invite.',
  already_has_trainer:
    'You already have a trainer. To switch, first end that link in Settings, under Your trainer.',
  invite_attempts_exceeded: 'That’s 10 wrong codes in an hour. Try again later.',
};

export const inviteCodeSchema = v.pipe(
  v.string(),
  // iOS replaces two typed hyphens with a dash.
  v.transform((input) => input.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()),
  v.regex(/^[A-Z0-9]{8}$/, 'Enter the 8 letters and numbers of your code.'),
);

export function getInviteErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.body?.code : undefined;
  return (code && INVITE_ERROR_MESSAGES[code]) ?? getErrorMessage(error);
}

/** Formats a code in two groups: "K7QM 3XPD". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Formats the time until `invite` expires: "6 days" or "3 hours". */
export function formatInviteLifetime({ expiresAt }: TrainerInvite, now: Date): string {
  const hourCount = Math.max(differenceInHours(expiresAt, now, { roundingMethod: 'ceil' }), 1);
  return hourCount < HOURS_PER_DAY
    ? formatQuantity(hourCount, 'hour')
    : formatQuantity(Math.floor(hourCount / HOURS_PER_DAY), 'day');
}

export function formatInviteMessage(code: string): string {
  return `Train with me on Knurl: ${LINK_PREFIX}join/${code}\nOr open Settings, choose Join a trainer and enter ${formatInviteCode(code)}.`;
}
