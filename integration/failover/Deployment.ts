import assert from 'node:assert/strict';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { after, before, beforeEach } from 'node:test';

import { startApiServer } from '../../dev/stack/apiServer';
import { buildServerBinaries } from '../../dev/stack/cargo';
import { prepareDatabase } from '../../dev/stack/database';
import { waitUntilHealthy } from '../../dev/stack/health';
import { requireFreePorts, type RunningService } from '../../dev/stack/listeners';
import { startOidcStandIn } from '../../dev/stack/oidcStandIn';
import { PROJECT_DIRECTORY, type RunningProcess } from '../../dev/stack/processes';
import { startS3StandIn } from '../../dev/stack/s3StandIn';
import {
  getServiceUrl,
  readTestSettings,
  SERVICE_NAMES,
  type StackSettings,
} from '../../dev/stack/settings';
import { startSmtpStandIn } from '../../dev/stack/smtpStandIn';
import { createCluster, getDatabaseUrl, startCluster } from './postgresCluster';

/** In start order. */
const COMPONENT_NAMES = ['postgres', 'oidc', 'smtp', 's3', 'firstServer', 'secondServer'] as const;

type ComponentName = (typeof COMPONENT_NAMES)[number];

const TEST_SETTINGS = readTestSettings();
const SECOND_SERVER_PORT = TEST_SETTINGS.basePort + SERVICE_NAMES.length;
const POSTGRES_PORT = SECOND_SERVER_PORT + 1;
const LOG_PATH = path.join(PROJECT_DIRECTORY, '.cache', 'failover-servers.log');
/** The most verbose filter that docs/deployment.md names. */
const LOG_FILTER = 'info,sqlx=warn,tower_http=debug';

export const SETTINGS: StackSettings = {
  ...TEST_SETTINGS,
  databaseUrl: getDatabaseUrl(POSTGRES_PORT, 'knurl_failover'),
  // The database and the bucket keep their content through a restart.
  isDatabaseTemporary: false,
};
export const FIRST_SERVER_URL = getServiceUrl(SETTINGS, 'api');
export const SECOND_SERVER_URL = `http://${SETTINGS.host}:${SECOND_SERVER_PORT}`;

/** Two API servers, the stand-ins and a temporary PostgreSQL cluster. */
class Deployment {
  private readonly components = new Map<ComponentName, RunningService | RunningProcess>();
  private binaryDirectory = '';
  private dataDirectory = '';

  async setUp(): Promise<void> {
    await requireFreePorts(SETTINGS);
    mkdirSync(path.dirname(LOG_PATH), { recursive: true });
    await rm(LOG_PATH, { force: true });
    this.binaryDirectory = await buildServerBinaries();
    this.dataDirectory = await createCluster();
  }

  async tearDown(): Promise<void> {
    for (const name of COMPONENT_NAMES.toReversed()) {
      await this.stopComponent(name);
    }
    await rm(this.dataDirectory, { recursive: true, force: true });
  }

  async startStoppedComponents(): Promise<void> {
    for (const name of COMPONENT_NAMES) {
      if (!this.components.has(name)) {
        await this.startComponent(name);
      }
    }
  }

  /** Resolves once the component accepts requests. */
  async startComponent(name: ComponentName): Promise<void> {
    const startFunctions = {
      postgres: () => this.startPostgres(),
      oidc: () => startOidcStandIn(SETTINGS),
      smtp: () => startSmtpStandIn(SETTINGS),
      s3: () => this.startS3(),
      firstServer: () => this.startServer(FIRST_SERVER_URL),
      secondServer: () => this.startServer(SECOND_SERVER_URL),
    };
    this.components.set(name, await startFunctions[name]());
  }

  async stopComponent(name: ComponentName): Promise<void> {
    await this.components.get(name)?.stop();
    this.components.delete(name);
  }

  /** Sends `signal` to the component's process, and waits for its exit. */
  async killComponent(name: ComponentName, signal: NodeJS.Signals): Promise<void> {
    const component = this.components.get(name);
    assert(component && 'exit' in component && component.processId, `${name} has no process.`);
    process.kill(component.processId, signal);
    await component.exit;
    this.components.delete(name);
  }

  /** Returns the output of every server process so far. */
  readServerLog(): string {
    return readFileSync(LOG_PATH, 'utf8');
  }

  private async startPostgres(): Promise<RunningProcess> {
    const postgres = await startCluster(this.dataDirectory, POSTGRES_PORT);
    await prepareDatabase(SETTINGS);
    return postgres;
  }

  private async startS3(): Promise<RunningProcess> {
    const s3StandIn = await startS3StandIn(SETTINGS, this.binaryDirectory);
    await waitUntilHealthy(getServiceUrl(SETTINGS, 's3'), s3StandIn);
    return s3StandIn;
  }

  private async startServer(serverUrl: string): Promise<RunningProcess> {
    const logDescriptor = openSync(LOG_PATH, 'a');
    const server = startApiServer(SETTINGS, this.binaryDirectory, {
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: { LISTEN_ADDRESS: new URL(serverUrl).host, RUST_LOG: LOG_FILTER },
    });
    closeSync(logDescriptor);
    await waitUntilHealthy(serverUrl, server);
    return server;
  }
}

/** Returns a deployment of which every component runs at the start of each test of the file. */
export function registerDeploymentHooks(): Deployment {
  const deployment = new Deployment();
  before(() => deployment.setUp());
  beforeEach(() => deployment.startStoppedComponents());
  after(() => deployment.tearDown());
  return deployment;
}
