import path from 'node:path';

import { SERVER_BINARY_NAME } from './cargo';
import { startProcess, type ProcessOptions, type RunningProcess } from './processes';
import { S3_ENVIRONMENT } from './s3StandIn';
import {
  getServiceAddress,
  getServicePort,
  getServiceUrl,
  OIDC_CLIENT_ID,
  type StackSettings,
} from './settings';

export function startApiServer(
  settings: StackSettings,
  binaryDirectory: string,
  options: ProcessOptions = {},
): RunningProcess {
  const browserOrigins = [
    getServiceUrl(settings, 'app'),
    `http://localhost:${getServicePort(settings, 'app')}`,
  ];
  return startProcess(path.join(binaryDirectory, SERVER_BINARY_NAME), ['serve'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: {
      DATABASE_URL: settings.databaseUrl,
      DATABASE_POOL_SIZE: process.env.DATABASE_POOL_SIZE || '8',
      LISTEN_ADDRESS: getServiceAddress(settings, 'api'),
      // Demo data, tests and benchmarks sign in many users from one address.
      RATE_LIMIT_MULTIPLIER: process.env.RATE_LIMIT_MULTIPLIER || '1000000',
      OIDC_ISSUER: getServiceUrl(settings, 'oidc'),
      OIDC_CLIENT_ID,
      ...S3_ENVIRONMENT,
      S3_ENDPOINT: getServiceUrl(settings, 's3'),
      S3_PUBLIC_ENDPOINT: getServiceUrl(settings, 's3'),
      SMTP_URL: `smtp://${getServiceAddress(settings, 'smtp')}`,
      MAIL_SENDER: 'Knurl <no-reply@example.com>',
      MODERATOR_EMAIL: 'moderator@example.com',
      CORS_ALLOWED_ORIGINS: browserOrigins.join(','),
      RUST_LOG: process.env.RUST_LOG || 'warn',
      ...options.env,
    },
  });
}
