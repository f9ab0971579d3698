import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { getServiceAddress, type StackSettings } from '../../dev/stack/settings';
import { API_HOSTNAME, OIDC_HOSTNAME } from './appExport';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
}

export function createLaunchOptions(settings: StackSettings): LaunchOptions {
  const resolverRules = [
    `MAP ${API_HOSTNAME} ${getServiceAddress(settings, 'api')}`,
    `MAP ${OIDC_HOSTNAME} ${getServiceAddress(settings, 'oidc')}`,
    'MAP * ~NOTFOUND',
    `EXCLUDE ${settings.host}`,
  ];
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${resolverRules.join(',')}`,
      '--disable-background-networking',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
