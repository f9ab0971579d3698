import path from 'node:path';

import {
  PROJECT_DIRECTORY,
  startProcess,
  type ProcessOptions,
  type RunningProcess,
} from './processes';
import { OIDC_CLIENT_ID } from './settings';

const EXPO_COMMAND = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo');

/** Returns the variables that the app reads at bundle time. */
export function createAppEnvironment(apiUrl: string, issuerUrl: string): Record<string, string> {
  return {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_OIDC_ISSUER: issuerUrl,
    EXPO_PUBLIC_OIDC_CLIENT_ID: OIDC_CLIENT_ID,
  };
}

/** Starts an Expo CLI command on the project in dev/. */
export function startExpo(args: string[], options: ProcessOptions): RunningProcess {
  return startProcess(EXPO_COMMAND, args, {
    ...options,
    cwd: path.join(PROJECT_DIRECTORY, 'dev'),
    env: {
      ...options.env,
      // Metro cannot serve a lazy chunk from outside the project root, where src/ is.
      EXPO_NO_METRO_LAZY: '1',
      // The project uses none of Expo's hosted services.
      EXPO_OFFLINE: '1',
    },
  });
}
