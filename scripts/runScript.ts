import { constants } from 'node:os';

import { describeError } from '../dev/stack/errors';

/** Runs the main function of a script. A failure prints one message and exits with code 1. */
export function runScript(main: () => Promise<void>): void {
  // The default signal action would skip the `exit` listeners that terminate child processes.
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
  main().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}
