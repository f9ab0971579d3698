import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY, startProcess, waitForSuccess } from './processes';

export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const SERVER_BINARY_NAME = 'knurl-server';

/** Runs Cargo in server/, because `--manifest-path` would not read server/.cargo/config.toml. */
export async function runCargo(args: string[], env: Record<string, string> = {}): Promise<void> {
  await waitForSuccess(startProcess('cargo', args, { cwd: SERVER_DIRECTORY, env }));
}

/** Returns the directory of the server's binaries: SERVER_BINARY_DIRECTORY, or a debug build. */
export async function buildServerBinaries(): Promise<string> {
  if (process.env.SERVER_BINARY_DIRECTORY) {
    return path.resolve(process.env.SERVER_BINARY_DIRECTORY);
  }
  // `--examples` selects the same crate features as `cargo test`, so both share one build.
  await runCargo(['build', '--locked', '--bins', '--examples']);
  return path.join(findTargetDirectory(), 'debug');
}

export function findTargetDirectory(): string {
  const metadata: { target_directory: string } = JSON.parse(
    execFileSync('cargo', ['metadata', '--no-deps', '--format-version=1'], {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    }),
  );
  return metadata.target_directory;
}
