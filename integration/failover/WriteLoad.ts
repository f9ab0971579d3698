import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ApiUser } from '../../dev/stack/apiUser';
import type { Mutation } from '../../src/api/generated';
import { buildSession } from '../../src/testing/recordBuilders';
import { pullRecordIds } from './clients';
import { FIRST_SERVER_URL, SECOND_SERVER_URL } from './Deployment';
import { waitUntil } from './polling';

const WRITERS_PER_SERVER = 3;
const RETRY_DELAY_MS = 50;
const AWAITED_WRITE_COUNT = 20;

/** Pushes new sessions to both servers concurrently, and repeats each push until it succeeds. */
export class WriteLoad {
  /** The statuses of all responses so far. */
  readonly statuses = new Set<number>();
  private readonly acknowledgedWrites: { serverUrl: string; recordId: string }[] = [];
  private readonly user: ApiUser;
  private readonly deviceId = randomUUID();
  private readonly writers: Promise<void>[];
  private isStopped = false;

  constructor(user: ApiUser) {
    this.user = user;
    this.writers = [FIRST_SERVER_URL, SECOND_SERVER_URL].flatMap((serverUrl) =>
      Array.from({ length: WRITERS_PER_SERVER }, () => this.runWriter(serverUrl)),
    );
  }

  /** Waits until each of `serverUrls` has acknowledged further writes. */
  async waitForWrites(...serverUrls: string[]): Promise<void> {
    const startIndex = this.acknowledgedWrites.length;
    for (const serverUrl of serverUrls) {
      await waitUntil(`${serverUrl} acknowledges ${AWAITED_WRITE_COUNT} writes`, () => {
        const writes = this.acknowledgedWrites.slice(startIndex);
        return (
          writes.filter((write) => write.serverUrl === serverUrl).length >= AWAITED_WRITE_COUNT
        );
      });
    }
  }

  async stopWriters(): Promise<void> {
    this.isStopped = true;
    await Promise.all(this.writers);
  }

  /** Returns the ids of the acknowledged records that a pull does not return. */
  async listLostRecordIds(): Promise<string[]> {
    const acknowledgedIds = this.acknowledgedWrites.map(({ recordId }) => recordId);
    const storedIds = new Set(await pullRecordIds(this.user));
    return acknowledgedIds.filter((recordId) => !storedIds.has(recordId));
  }

  private async runWriter(serverUrl: string): Promise<void> {
    let data = buildSession();
    while (!this.isStopped) {
      const mutation: Mutation = {
        mutationId: 1,
        baseVersion: null,
        record: { kind: 'session', data },
      };
      if (await this.sendMutation(serverUrl, mutation)) {
        this.acknowledgedWrites.push({ serverUrl, recordId: data.id });
        data = buildSession();
      } else {
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  /** Returns whether the server acknowledged `mutation`. */
  private async sendMutation(baseUrl: string, mutation: Mutation): Promise<boolean> {
    const body = { deviceId: this.deviceId, mutations: [mutation] };
    const [result] = await Promise.allSettled([this.user.api.POST('/sync', { baseUrl, body })]);
    if (result.status === 'rejected') {
      return false;
    }
    this.statuses.add(result.value.response.status);
    return result.value.response.ok;
  }
}
