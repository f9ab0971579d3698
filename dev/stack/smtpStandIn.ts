import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { describeError } from './errors';
import type { RunningService } from './listeners';
import { getServicePort, type StackSettings } from './settings';

const CLOSE_TIMEOUT_MS = 100;

/** Starts an SMTP server that passes each mail to `handleMail` and delivers none. */
export async function startSmtpStandIn(
  settings: StackSettings,
  handleMail: (source: string) => void = printMail,
): Promise<RunningService> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: (stream, _session, finish) => {
      text(stream)
        .then(handleMail)
        .then(() => finish(), finish);
    },
  });
  server.on('error', (error) => console.error(`SMTP stand-in: ${describeError(error)}`));
  await once(server.listen(getServicePort(settings, 'smtp'), settings.host), 'listening');
  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}

/** Replaces control characters, which a terminal would interpret. */
function printMail(source: string): void {
  const lines = source.split('\r\n').map((line) => `  | ${line.replace(/\p{Cc}/gu, '\uFFFD')}`);
  console.log(['SMTP stand-in received:', ...lines].join('\n'));
}
