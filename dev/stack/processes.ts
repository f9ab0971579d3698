import { spawn, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

import type { RunningService } from './listeners';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

interface ProcessExit {
  isSuccess: boolean;
  description: string;
}

export interface RunningProcess extends RunningService {
  /** Undefined if the process failed to start. */
  processId: number | undefined;
  /** Resolves when the process exits or fails to start. */
  exit: Promise<ProcessExit>;
}

export type ProcessOptions = Pick<SpawnOptions, 'cwd' | 'stdio' | 'uid' | 'gid'> & {
  /** Variables that are added to the environment of this process. */
  env?: Record<string, string>;
};

/** Starts a child process that shares the terminal and is terminated when this process exits. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): RunningProcess {
  const name = path.basename(command);
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });

  function terminateChild(): void {
    child.kill();
  }
  process.once('exit', terminateChild);

  const exit = new Promise<ProcessExit>((resolve) => {
    child.once('error', (error) => {
      resolve({ isSuccess: false, description: `Cannot start ${name}: ${error.message}.` });
    });
    child.once('exit', (code, signal) => {
      resolve({ isSuccess: code === 0, description: `${name} exited with ${signal ?? code}.` });
    });
  }).finally(() => process.off('exit', terminateChild));

  return {
    processId: child.pid,
    exit,
    stop: async () => {
      terminateChild();
      await exit;
    },
  };
}

/** Waits until `child` exits, and throws unless its exit code is 0. */
export async function waitForSuccess(child: RunningProcess): Promise<void> {
  const { isSuccess, description } = await child.exit;
  if (!isSuccess) {
    throw new Error(description);
  }
}
