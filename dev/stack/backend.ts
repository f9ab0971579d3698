import { startApiServer } from './apiServer';
import { buildServerBinaries } from './cargo';
import { prepareDatabase } from './database';
import { waitUntilHealthy } from './health';
import { requireFreePorts, type RunningService } from './listeners';
import { startOidcStandIn } from './oidcStandIn';
import type { RunningProcess } from './processes';
import { startS3StandIn } from './s3StandIn';
import { getServiceUrl, type StackSettings } from './settings';
import { startSmtpStandIn } from './smtpStandIn';

interface BackendOptions {
  startServer?: typeof startApiServer;
  handleMail?: (source: string) => void;
}

/**
 * Starts the stand-ins and the API server, and resolves when the server is healthy. In the result,
 * `processId` and `exit` are those of the API server, and `stop` stops every service.
 */
export async function startBackend(
  settings: StackSettings,
  { startServer = startApiServer, handleMail }: BackendOptions = {},
): Promise<RunningProcess> {
  // The ports are checked first, so that a second run does not drop the database of the first.
  await requireFreePorts(settings);
  await prepareDatabase(settings);
  const binaryDirectory = await buildServerBinaries();

  const services: RunningService[] = [];
  try {
    services.push(await startOidcStandIn(settings));
    services.push(await startSmtpStandIn(settings, handleMail));
    const s3StandIn = await startS3StandIn(settings, binaryDirectory);
    services.push(s3StandIn);
    await waitUntilHealthy(getServiceUrl(settings, 's3'), s3StandIn);
    const apiServer = startServer(settings, binaryDirectory);
    services.push(apiServer);
    await waitUntilHealthy(getServiceUrl(settings, 'api'), apiServer);
    return { ...apiServer, stop: () => stopServices(services) };
  } catch (error) {
    await stopServices(services);
    throw error;
  }
}

async function stopServices(services: RunningService[]): Promise<void> {
  for (const service of services.toReversed()) {
    await service.stop();
  }
}
