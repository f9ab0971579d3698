import { rm } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY, startProcess, type RunningProcess } from './processes';
import { getServiceAddress, type StackSettings } from './settings';

/** The variables that the stand-in and the API server share. */
export const S3_ENVIRONMENT = {
  S3_BUCKET: 'knurl-media',
  S3_ACCESS_KEY_ID: 'knurl-dev',
  S3_SECRET_ACCESS_KEY: 'knurl-dev-secret',
};

/** Starts server/examples/s3_stand_in.rs. Each database has its own data directory. */
export async function startS3StandIn(
  settings: StackSettings,
  binaryDirectory: string,
): Promise<RunningProcess> {
  const databaseName = path.basename(new URL(settings.databaseUrl).pathname);
  const dataDirectory = path.join(PROJECT_DIRECTORY, '.cache', 's3', databaseName);
  if (settings.isDatabaseTemporary) {
    await rm(dataDirectory, { recursive: true, force: true });
  }
  return startProcess(
    path.join(binaryDirectory, 'examples', 's3_stand_in'),
    ['--listen-address', getServiceAddress(settings, 's3'), '--data-directory', dataDirectory],
    { stdio: ['ignore', 'inherit', 'inherit'], env: S3_ENVIRONMENT },
  );
}
