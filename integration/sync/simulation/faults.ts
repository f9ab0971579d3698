import { type IncomingMessage, request as sendHttpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import type { AppServices } from '../../../src/services/AppServices';
import type { KeyValueStorage } from '../../../src/services/keyValueStorage';
import type { Environment } from './environment';

const WRITE_FAILURE_PROBABILITY = 0.02;

const NETWORK_OUTCOME_WEIGHTS = [
  ['delivered', 20],
  ['request_lost', 1],
  ['response_lost', 2],
  ['duplicated', 1],
  ['delayed', 1],
] as const;

type NetworkOutcome = (typeof NETWORK_OUTCOME_WEIGHTS)[number][0];

/** Like AsyncStorage, it runs operations in order. A write can fail at any of its keys. */
export function createFaultyStorage(environment: Environment, deviceName: string): KeyValueStorage {
  const storage = new FakeKeyValueStorage();
  storage.shouldFailWrite = () => {
    const shouldFail =
      environment.areFaultsEnabled && environment.random.drawBoolean(WRITE_FAILURE_PROBABILITY);
    if (shouldFail) {
      environment.logEvent(`  ${deviceName} storage write: failed`);
    }
    return shouldFail;
  };
  const waitForScheduler = (): Promise<void> =>
    environment.scheduler.scheduleTask(`${deviceName}/storage`, async () => {});

  return {
    getAllKeys: () => waitForScheduler().then(() => storage.getAllKeys()),
    multiGet: (keys) => waitForScheduler().then(() => storage.multiGet(keys)),
    multiSet: (entries) => waitForScheduler().then(() => storage.multiSet(entries)),
    multiRemove: (keys) => waitForScheduler().then(() => storage.multiRemove(keys)),
  };
}

export function createFaultyTransport(
  environment: Environment,
  deviceName: string,
): AppServices['sendRequest'] {
  return async (request) => {
    const { pathname } = new URL(request.url);
    // Sync does not read the catalogue, and loading it would take most of a run's time.
    if (pathname === '/exercises') {
      return Response.json({ version: 'empty', exercises: [] });
    }

    const response = await environment.scheduler.scheduleTask(`${deviceName}/network`, () => {
      const outcome = environment.areFaultsEnabled
        ? environment.random.drawWeightedItem<NetworkOutcome>(NETWORK_OUTCOME_WEIGHTS)
        : 'delivered';
      environment.logEvent(`  ${deviceName} ${request.method} ${pathname}: ${outcome}`);
      return applyOutcome(environment, request, outcome);
    });
    if (response === null) {
      throw new TypeError('Network request failed');
    }
    return response;
  };
}

/** Resolves to null if the device gets no response. */
async function applyOutcome(
  environment: Environment,
  request: Request,
  outcome: NetworkOutcome,
): Promise<Response | null> {
  switch (outcome) {
    case 'delivered':
      return deliverRequest(request);
    case 'request_lost':
      return null;
    case 'response_lost':
      await deliverRequest(request);
      return null;
    case 'duplicated':
      await deliverRequest(request.clone());
      return deliverRequest(request);
    case 'delayed':
      environment.delayedDeliveries.push(() => deliverRequest(request));
      return null;
  }
}

/**
 * Buffers the response, so that the app reads it without I/O outside the scheduler. It uses
 * `node:http`, which takes much less CPU time than `fetch`.
 */
async function deliverRequest(request: Request): Promise<Response> {
  const { method, url } = request;
  const requestBody = await request.text();
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    sendHttpRequest(url, { method, headers: Object.fromEntries(request.headers) }, resolve)
      .on('error', reject)
      .end(requestBody);
  });
  const { statusCode: status = 500 } = response;
  const body = await readText(response);
  if (status >= 500) {
    throw new Error(`${method} ${url} returned ${status}: ${body}`);
  }
  return new Response(body || null, { status });
}
