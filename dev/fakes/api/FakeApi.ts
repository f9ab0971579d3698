import catalogue from '../../../server/data/catalogue.json';
import type {
  Account,
  CatalogueExercise,
  PullResponse,
  PushRequest,
  PushResponse,
  SyncConflict,
  SyncRecord,
  VersionedRecord,
} from '../../../src/api/generated';
import { createErrorResponse, FakeRouter } from './FakeRouter';
import { addMediaRoutes } from './mediaRoutes';

export const FAKE_USER_ID = '00000000-0000-7000-8000-000000000001';

// A JSON import types enum values as plain strings.
export const FAKE_CATALOGUE = catalogue as CatalogueExercise[];

/** The API of one fixed user, in memory. It stores and returns records, and applies no rules. */
export class FakeApi extends FakeRouter {
  account: Account = {
    id: FAKE_USER_ID,
    handle: 'lift_ok',
    displayName: 'Sam Keller',
    avatarMediaId: null,
    avatarUrl: null,
    gym: null,
    unit: 'kg',
    defaultRestSec: 90,
    isTrainer: false,
    trainerBio: null,
    approvesFollowers: false,
    catalogueVersion: '1',
    createdAt: '2026-01-01T00:00:00.000Z',
  };
  readonly records = new Map<string, VersionedRecord>();
  conflicts: SyncConflict[] = [];
  private lastVersion = 0;

  constructor() {
    super();
    this.addAccountRoutes();
    this.addSyncRoutes();
    addMediaRoutes(this, FAKE_USER_ID);
    this.addEmptyListRoutes();
  }

  /** Stores `record` as if another device had pushed it. */
  storeRecord(record: SyncRecord): VersionedRecord {
    this.lastVersion += 1;
    const versionedRecord = { version: this.lastVersion, record };
    this.records.set(record.data.id, versionedRecord);
    return versionedRecord;
  }

  acceptPush({ mutations }: PushRequest): PushResponse {
    return {
      results: mutations.map(({ record }) => ({
        status: 'applied',
        current: this.storeRecord(record),
        error: null,
      })),
    };
  }

  private listChanges(cursor: number): PullResponse {
    return {
      records: [...this.records.values()].filter(({ version }) => version > cursor),
      conflicts: this.conflicts,
      cursor: this.lastVersion,
      hasMore: false,
    };
  }

  private addAccountRoutes(): void {
    this.setRoute('post', '/auth/signin', () => ({
      accessToken: 'fake-access-token',
      account: this.account,
    }));
    this.setRoute('post', '/auth/signout', () => undefined);
    this.setRoute('get', '/me', () => this.account);
    this.setRoute('get', '/me/trainer', () => ({ link: null }));
    this.setRoute('patch', '/me', ({ body }) => Object.assign(this.account, body));
    this.setRoute('get', '/exercises', () => ({
      version: this.account.catalogueVersion,
      exercises: FAKE_CATALOGUE,
    }));
  }

  private addSyncRoutes(): void {
    this.setRoute('post', '/sync', ({ body }) => this.acceptPush(body));
    this.setRoute('get', '/sync', ({ query }) => this.listChanges(Number(query.get('cursor'))));
    this.setRoute(
      'get',
      '/sync/records/{id}',
      ({ pathParameters }) =>
        this.records.get(pathParameters.id ?? '') ?? createErrorResponse(404, 'not_found'),
    );
    this.setRoute('delete', '/sync/conflicts/{id}', ({ pathParameters }) => {
      this.conflicts = this.conflicts.filter(({ id }) => id !== pathParameters.id);
    });
  }

  /** Lists of other users' content are empty until a test sets their route. */
  private addEmptyListRoutes(): void {
    this.setRoute('get', '/feed', () => ({ posts: [], nextCursor: null }));
    this.setRoute('get', '/activity/counts', () => ({ unreadCount: 0, followRequestCount: 0 }));
    this.setRoute('get', '/users/{id}/posts', () => ({ posts: [], nextCursor: null }));
    this.setRoute('get', '/explore/users', () => ({ users: [], nextCursor: null }));
    this.setRoute('get', '/explore/suggested-users', () => ({ users: [], nextCursor: null }));
    this.setRoute('get', '/explore', () => ({ workouts: [], nextCursor: null }));
  }
}
