import { hasErrorStatus, NetworkError } from '../../../src/api/ApiError';
import type { SyncRecord } from '../../../src/api/generated';
import { clearCredentials, type SignOutReason } from '../../../src/features/auth/credentials';
import type { AppServices } from '../../../src/services/AppServices';
import { StorageError } from '../../../src/services/scopedStorage';
import type { UserStore } from '../../../src/store/userStore';
import type { LocalRecord } from '../../../src/sync/localRecord';
import { createDeviceServices, launchApp, type TestUser } from '../backend';
import { type Environment, START_TIME_MS } from './environment';
import { createFaultyStorage, createFaultyTransport } from './faults';
import { getLabel } from './records';

const STEP_DURATION_MS = 1000;

/** User actions run one at a time, while one sync can run in the background. */
type OperationKind = 'user_action' | 'sync';

/** A phone that runs the app's store on faulty storage, a faulty network and its own clock. */
export class Device {
  readonly environment: Environment;
  readonly name: string;
  readonly runningOperations = new Set<OperationKind>();
  readonly unexpectedErrors: unknown[] = [];
  clockOffsetMs = 0;
  /** Null while the app is not running or no user is signed in. */
  store: UserStore | null = null;
  /** The copy that the open editor started from. */
  editorRecord: LocalRecord | null = null;
  private readonly services: AppServices;
  private signOutReason: SignOutReason | null = null;

  constructor(environment: Environment, name: string, user: TestUser) {
    this.environment = environment;
    this.name = name;
    this.services = {
      ...createDeviceServices(user),
      sendRequest: createFaultyTransport(environment, name),
      storage: createFaultyStorage(environment, name),
      getCurrentTime: () =>
        new Date(START_TIME_MS + environment.stepNumber * STEP_DURATION_MS + this.clockOffsetMs),
    };
  }

  /** Returns a label that no other edit of the simulation has. */
  createLabel(): string {
    return `${this.name}/edit${this.environment.history.edits.length}`;
  }

  isOwnLabel(label: string): boolean {
    return label.startsWith(`${this.name}/`);
  }

  /** Adds the edit that `write` stores to the history, and acknowledges it if `write` resolves. */
  async trackEdit(
    record: SyncRecord,
    supersededCopies: SyncRecord[],
    write: Promise<unknown>,
  ): Promise<void> {
    const edit = {
      recordId: record.data.id,
      deviceName: this.name,
      label: getLabel(record),
      supersededLabels: supersededCopies.map(getLabel),
      isAcknowledged: false,
    };
    this.environment.history.edits.push(edit);
    this.environment.logEvent(
      `  ${this.name} writes ${record.kind} ${edit.label} over [${edit.supersededLabels.join(', ')}]`,
    );
    await write;
    edit.isAcknowledged = true;
  }

  /** Starts `operation` without waiting for it, unless one of the same `kind` is running. */
  startOperation(kind: OperationKind, operation: () => Promise<unknown>): void {
    if (this.runningOperations.has(kind)) {
      return;
    }
    this.runningOperations.add(kind);
    operation()
      .catch((error: unknown) => {
        if (!this.environment.areFaultsEnabled || !isExpectedError(error)) {
          this.unexpectedErrors.push(error);
        }
      })
      .finally(() => this.runningOperations.delete(kind));
  }

  /** Returns the running store. If there is none, completes any sign-out and launches the app. */
  async openStore(): Promise<UserStore> {
    if (this.signOutReason !== null) {
      await clearCredentials(this.services, this.signOutReason);
      this.signOutReason = null;
    }
    this.store ??= await launchApp(this.services, (reason) => {
      this.terminateApp();
      this.signOutReason = reason;
    });
    return this.store;
  }

  /** Drops everything in memory. I/O that has started still completes. */
  terminateApp(): void {
    this.store?.close();
    this.store = null;
    this.editorRecord = null;
  }
}

/** A sync can outlast the revocation of its token, and a trainer's editor the workout it shows. */
function isExpectedError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    error instanceof StorageError ||
    hasErrorStatus(error, 401) ||
    hasErrorStatus(error, 404)
  );
}
