import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { describeError, getErrorCode } from './errors';
import {
  getServiceAddress,
  getServicePort,
  SERVICE_NAMES,
  type ServiceName,
  type StackSettings,
} from './settings';

export interface RunningService {
  stop: () => Promise<void>;
}

/** Serves `handleRequest` in this process, on the port of `service`. */
export async function startHttpServer(
  settings: StackSettings,
  service: ServiceName,
  handleRequest?: RequestListener,
): Promise<RunningService> {
  const server = createServer(handleRequest);
  try {
    await once(server.listen(getServicePort(settings, service), settings.host), 'listening');
  } catch (error) {
    const reason =
      getErrorCode(error) === 'EADDRINUSE'
        ? `the port is in use. Set ${settings.variableNames.basePort} to the first of ` +
          `${SERVICE_NAMES.length} free ports`
        : `${describeError(error)}. Set DEV_HOST to an IPv4 address of this computer`;
    throw new Error(`Cannot listen on ${getServiceAddress(settings, service)}: ${reason}.`, {
      cause: error,
    });
  }
  return {
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function requireFreePorts(settings: StackSettings): Promise<void> {
  for (const service of SERVICE_NAMES) {
    const server = await startHttpServer(settings, service);
    await server.stop();
  }
}
