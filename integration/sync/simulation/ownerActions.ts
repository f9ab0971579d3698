import type { SyncRecord } from '../../../src/api/generated';
import { signOut } from '../../../src/features/auth/signOutThunks';
import type { UserStore } from '../../../src/store/userStore';
import { discardConflict, restoreConflict } from '../../../src/sync/conflicts';
import { deleteRecord, saveRecord } from '../../../src/sync/editRecords';
import { loadHistory } from '../../../src/sync/loadRecords';
import { copySyncRecord, type LocalRecord } from '../../../src/sync/localRecord';
import { discardRejectedRecord } from '../../../src/sync/rejectedRecords';
import {
  selectLocalRecord,
  selectOpenConflicts,
  selectUnsentRecords,
} from '../../../src/sync/selectors';
import { syncRecords } from '../../../src/sync/syncRecords';
import type { Device } from './Device';
import {
  buildRandomRecord,
  createInvalidText,
  getAudienceRank,
  getLabel,
  narrowAudience,
  replaceText,
} from './records';

const INVALID_EDIT_PROBABILITY = 0.1;

/** An action does nothing if the device has no record that it applies to. */
type OwnerAction = (device: Device, store: UserStore) => Promise<void>;

export const OWNER_ACTION_WEIGHTS: [OwnerAction, number][] = [
  [createRecord, 4],
  [editRecord, 12],
  [openOrSaveEditor, 10],
  [resaveInsideEditor, 8],
  [restrictRecord, 5],
  [removeRecord, 3],
  [restoreLosingCopy, 3],
  [discardLosingCopy, 1],
  [discardRejectedEdits, 2],
  [signOutOwner, 1],
];

/** Tombstones included. */
export function listLocalRecords(store: UserStore): LocalRecord[] {
  return Object.values(store.getState().records).flatMap((table) =>
    Object.values<LocalRecord>(table),
  );
}

export async function createRecord(device: Device, store: UserStore): Promise<void> {
  const template = buildRandomRecord(device.environment.random, listLiveRecords(store));
  const record = replaceText(template, device.createLabel());
  await device.trackEdit(record, [], store.dispatch(saveRecord(record)));
}

async function editRecord(device: Device, store: UserStore): Promise<void> {
  const { random } = device.environment;
  const original = drawRecord(device, listLiveRecords(store));
  if (original !== undefined) {
    const label = device.createLabel();
    const text = random.drawBoolean(INVALID_EDIT_PROBABILITY) ? createInvalidText(label) : label;
    await saveText(device, store, original, text);
  }
}

export async function correctFailedEdits(device: Device, store: UserStore): Promise<void> {
  for (const original of selectUnsentRecords(store.getState())) {
    if (original.syncState === 'failed') {
      await saveText(device, store, original, device.createLabel());
    }
  }
}

async function openOrSaveEditor(device: Device, store: UserStore): Promise<void> {
  const original = device.editorRecord;
  if (original === null) {
    device.editorRecord = drawRecord(device, listLiveRecords(store)) ?? null;
    return;
  }
  device.editorRecord = null;
  // The user knows what the editor showed, and what they have typed on this device since.
  const current = selectLocalRecord(store.getState(), original.kind, original.data.id);
  const superseded =
    current && device.isOwnLabel(getLabel(current)) ? [original, current] : [original];
  const record = replaceText(original, device.createLabel());
  await device.trackEdit(record, superseded, store.dispatch(saveRecord(record, original.version)));
}

/** Pulls, saves the pulled copy as Archive does inside an editor, pushes, and saves the editor. */
async function resaveInsideEditor(device: Device, store: UserStore): Promise<void> {
  if (device.editorRecord === null) {
    return;
  }
  await store.dispatch(syncRecords());
  const record = listLiveRecords(store).find(
    ({ data }) => data.id === device.editorRecord?.data.id,
  );
  if (record !== undefined && !device.isOwnLabel(getLabel(record))) {
    await device.trackEdit(record, [], store.dispatch(saveRecord(record)));
    await store.dispatch(syncRecords());
    await openOrSaveEditor(device, store);
  }
}

async function restrictRecord(device: Device, store: UserStore): Promise<void> {
  const original = drawRecordOutsideEditor(device, store);
  const record = original && narrowAudience(original);
  if (record) {
    await device.trackEdit(record, [], store.dispatch(saveRecord(record)));
    device.environment.history.restrictions.push({
      recordId: record.data.id,
      deviceName: device.name,
      audienceRank: getAudienceRank(record),
    });
  }
}

/** As in the app, an exercise is archived and any other record is deleted. */
async function removeRecord(device: Device, store: UserStore): Promise<void> {
  const original = drawRecordOutsideEditor(device, store);
  if (original?.kind === 'exercise') {
    const record: SyncRecord = { kind: 'exercise', data: { ...original.data, archived: true } };
    await device.trackEdit(record, [], store.dispatch(saveRecord(record)));
  } else if (original !== undefined) {
    await device.trackEdit(
      copySyncRecord(original, { deleted: true }),
      [original],
      store.dispatch(deleteRecord(original.kind, original.data.id)),
    );
  }
}

async function restoreLosingCopy(device: Device, store: UserStore): Promise<void> {
  await store.dispatch(loadHistory());
  const conflict = device.environment.random.drawOptionalItem(
    selectOpenConflicts(store.getState()),
  );
  if (conflict === undefined) {
    return;
  }
  const current = selectLocalRecord(
    store.getState(),
    conflict.record.kind,
    conflict.record.data.id,
  );
  // A new label distinguishes the restored record from the losing copy.
  const record = replaceText(conflict.record, device.createLabel());
  await device.trackEdit(
    record,
    current ? [conflict.record, current] : [conflict.record],
    store.dispatch(restoreConflict({ ...conflict, record }, current?.version ?? null)),
  );
}

async function discardLosingCopy(device: Device, store: UserStore): Promise<void> {
  const { history, random } = device.environment;
  const conflict = random.drawOptionalItem(selectOpenConflicts(store.getState()));
  if (conflict !== undefined) {
    await store.dispatch(discardConflict(conflict));
    history.discardedLabels.push(getLabel(conflict.record));
    history.discardedConflictIds.push(conflict.id);
  }
}

export async function discardRejectedEdits(device: Device, store: UserStore): Promise<void> {
  const { history } = device.environment;
  const rejectedRecords = selectUnsentRecords(store.getState()).filter(({ error }) => error);
  for (const record of rejectedRecords) {
    if ((await store.dispatch(discardRejectedRecord(record))) === 'discarded') {
      history.discardedLabels.push(getLabel(record));
      history.restrictions = history.restrictions.filter(
        ({ recordId, deviceName }) => recordId !== record.data.id || deviceName !== device.name,
      );
    }
  }
}

async function signOutOwner(_device: Device, store: UserStore): Promise<void> {
  store.dispatch(signOut());
}

/** Oldest first, which is the same order on every device and in every run. */
function listLiveRecords(store: UserStore): LocalRecord[] {
  return listLocalRecords(store)
    .filter(({ data }) => !data.deleted)
    .sort((first, second) => Date.parse(first.data.createdAt) - Date.parse(second.data.createdAt));
}

/** Prefers the first and the last of `records`, so that devices often edit the same one. */
function drawRecord(device: Device, records: LocalRecord[]): LocalRecord | undefined {
  const { random } = device.environment;
  return records.at(random.drawItem([0, 0, 0, -1, random.drawInteger(records.length)]));
}

/** Saving the editor would knowingly undo a deletion or restriction made on the same device. */
function drawRecordOutsideEditor(device: Device, store: UserStore): LocalRecord | undefined {
  return drawRecord(
    device,
    listLiveRecords(store).filter(({ data }) => data.id !== device.editorRecord?.data.id),
  );
}

function saveText(
  device: Device,
  store: UserStore,
  original: SyncRecord,
  text: string,
): Promise<void> {
  const record = replaceText(original, text);
  return device.trackEdit(record, [original], store.dispatch(saveRecord(record)));
}
