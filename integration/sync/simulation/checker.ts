// Each check returns one message per violation. None of them calls the app's sync code.
import { isDeepStrictEqual } from 'node:util';

import type { SyncConflict } from '../../../src/api/generated';
import type { LocalRecord } from '../../../src/sync/localRecord';
import type { ServerState } from '../backend';
import type { History } from './history';
import { getAudienceRank, getLabel } from './records';

export interface DeviceState {
  name: string;
  records: LocalRecord[];
  conflicts: SyncConflict[];
}

export function findViolations(
  history: History,
  server: ServerState,
  devices: DeviceState[],
): string[] {
  return [
    ...devices.flatMap((device) => findDivergentRecords(server, device)),
    ...devices.flatMap((device) => findDivergentConflicts(server, device)),
    ...findLostEdits(history, server),
    ...findWidenedAudiences(history, server),
    ...findFalseConflicts(history, server),
    ...findReopenedConflicts(history, server),
  ];
}

/** A device ends with exactly the server's records, and with nothing unsent. */
function findDivergentRecords(server: ServerState, device: DeviceState): string[] {
  const expectedCopies = new Map(
    server.records.map(({ record: { data }, version }) => [
      data.id,
      { data, version, syncState: 'synced' },
    ]),
  );
  const actualCopies = new Map(
    device.records.map(({ data, version, syncState }) => [data.id, { data, version, syncState }]),
  );
  return [...new Set([...expectedCopies.keys(), ...actualCopies.keys()])]
    .filter((id) => !isDeepStrictEqual(actualCopies.get(id), expectedCopies.get(id)))
    .map(
      (id) =>
        `Divergent record: ${device.name} has ${JSON.stringify(actualCopies.get(id))}, ` +
        `expected ${JSON.stringify(expectedCopies.get(id))}`,
    );
}

/** A device shows exactly the conflicts that are open on the server. */
function findDivergentConflicts(server: ServerState, device: DeviceState): string[] {
  const expectedIds = listOpenConflicts(server).map(({ id }) => id);
  const actualIds = device.conflicts.map(({ id }) => id);
  return isDeepStrictEqual(actualIds.sort(), expectedIds.sort())
    ? []
    : [`Divergent conflicts: ${device.name} has [${actualIds}], expected [${expectedIds}]`];
}

/**
 * An acknowledged edit is the record, is an open conflict, was discarded by the user, or was
 * knowingly superseded by an edit for which the same holds. A deletion is an edit too, so this
 * also finds a deletion that was undone.
 */
function findLostEdits(history: History, server: ServerState): string[] {
  const accountedLabels = new Set([
    ...server.records.map(({ record }) => getLabel(record)),
    ...listOpenConflicts(server)
      .filter(({ record }) => !record.data.deleted)
      .map(({ record }) => getLabel(record)),
    ...history.discardedLabels,
  ]);
  // Iteration of a Set includes the values that are added during it.
  for (const label of accountedLabels) {
    history.edits
      .filter((edit) => edit.label === label)
      .flatMap((edit) => edit.supersededLabels)
      .forEach((supersededLabel) => accountedLabels.add(supersededLabel));
  }
  return history.edits
    .filter(({ isAcknowledged, label }) => isAcknowledged && !accountedLabels.has(label))
    .map(({ label, deviceName }) => `Lost edit: ${label}, saved on ${deviceName}`);
}

/** No user widens an audience, so a record ends within every restriction of it. */
function findWidenedAudiences(history: History, server: ServerState): string[] {
  return server.records.flatMap(({ record }) =>
    history.restrictions
      .filter(({ recordId }) => recordId === record.data.id)
      .filter(({ audienceRank }) => getAudienceRank(record) > audienceRank)
      .map(
        ({ deviceName }) => `Widened audience: ${getLabel(record)}, restricted on ${deviceName}`,
      ),
  );
}

/** A record that only one device has written never has a conflict. */
function findFalseConflicts(history: History, server: ServerState): string[] {
  return server.conflicts
    .filter(({ record }) => countWriters(history, record.data.id) < 2)
    .map(({ record }) => `False conflict: ${getLabel(record)} lost to its own device`);
}

/** A conflict that a user discarded is resolved on the server, also if they then signed out. */
function findReopenedConflicts(history: History, server: ServerState): string[] {
  return listOpenConflicts(server)
    .filter(({ id }) => history.discardedConflictIds.includes(id))
    .map(({ record }) => `Reopened conflict: ${getLabel(record)} was discarded and is open`);
}

function countWriters(history: History, recordId: string): number {
  const edits = history.edits.filter((edit) => edit.recordId === recordId);
  return new Set(edits.map(({ deviceName }) => deviceName)).size;
}

function listOpenConflicts(server: ServerState): SyncConflict[] {
  return server.conflicts.filter(({ resolved }) => !resolved);
}
