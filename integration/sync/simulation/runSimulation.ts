import { milliseconds } from 'date-fns/milliseconds';

import { enableTrainerMode, linkClient } from '../../../dev/stack/trainerLinks';
import type { UserStore } from '../../../src/store/userStore';
import { loadHistory } from '../../../src/sync/loadRecords';
import { selectUnsentRecords } from '../../../src/sync/selectors';
import { syncRecords } from '../../../src/sync/syncRecords';
import { createUser, fetchServerState, type TestUser } from '../backend';
import { type DeviceState, findViolations } from './checker';
import { Device } from './Device';
import type { Environment } from './environment';
import {
  correctFailedEdits,
  createRecord,
  discardRejectedEdits,
  listLocalRecords,
  OWNER_ACTION_WEIGHTS,
} from './ownerActions';
import { Random } from './Random';
import { Scheduler } from './Scheduler';
import { Trainer } from './Trainer';

const STEP_COUNT = 60;
/** About the I/O of one sync, so that operations often overlap later steps. */
const MAX_TASKS_PER_STEP = 12;
const SYNC_AFTER_ACTION_PROBABILITY = 0.5;
const PHONE_NAMES = ['phone1', 'phone2', 'phone3'];
const CLOCK_OFFSETS_MS = [0, 20_000, -milliseconds({ days: 1 }), milliseconds({ years: 100 })];
const UUID_PATTERN = /[\da-f]{8}-[\da-f-]{27}/g;

interface Simulation {
  environment: Environment;
  owner: TestUser;
  phones: Device[];
  trainer: Trainer;
}

type Step = (simulation: Simulation, phone: Device) => unknown;

const STEP_WEIGHTS: [Step, number][] = [
  [startOwnerAction, 36],
  [startSync, 4],
  [startTrainerAction, 4],
  [deliverDelayedRequest, 2],
  [skewClock, 2],
  [terminateApp, 1],
];

/** Runs the random steps of `seed`, lets the devices converge, and returns the violations. */
export async function runSimulation(
  seed: number,
  logEvent: (event: string) => void,
): Promise<string[]> {
  const simulation = await createSimulation(seed, logEvent);
  const { environment, owner, phones } = simulation;
  await createInitialRecords(simulation);

  environment.areFaultsEnabled = true;
  for (; environment.stepNumber < STEP_COUNT; environment.stepNumber += 1) {
    const runStep = environment.random.drawWeightedItem(STEP_WEIGHTS);
    const phone = environment.random.drawItem(phones);
    environment.logEvent(`Step ${environment.stepNumber}: ${runStep.name}(${phone.name})`);
    await runStep(simulation, phone);
    await environment.scheduler.runTasks(environment.random.drawInteger(MAX_TASKS_PER_STEP + 1));
  }
  await finishOperations(simulation);

  environment.areFaultsEnabled = false;
  environment.logEvent('Faults disabled');
  await convergeDevices(simulation);
  const deviceStates = await readDeviceStates(simulation);
  return findViolations(environment.history, await fetchServerState(owner), deviceStates);
}

async function createSimulation(
  seed: number,
  logEvent: (event: string) => void,
): Promise<Simulation> {
  const [owner, trainerUser] = await Promise.all([createUser(), createUser()]);
  await enableTrainerMode(trainerUser, 'Strength coach');
  await linkClient(trainerUser, owner);

  const random = new Random(seed);
  const environment: Environment = {
    random,
    scheduler: new Scheduler(random),
    history: { edits: [], restrictions: [], discardedLabels: [], discardedConflictIds: [] },
    stepNumber: 0,
    areFaultsEnabled: false,
    delayedDeliveries: [],
    // Only ids differ between two runs of a seed.
    logEvent: (event) => logEvent(event.replace(UUID_PATTERN, '{id}')),
  };
  return {
    environment,
    owner,
    phones: PHONE_NAMES.map((name) => new Device(environment, name, owner)),
    trainer: new Trainer(environment, trainerUser, owner.id),
  };
}

async function createInitialRecords(simulation: Simulation): Promise<void> {
  await simulation.trainer.assignWorkout();
  await runOnEachPhone(simulation, async (phone, store) => {
    await createRecord(phone, store);
    await store.dispatch(syncRecords());
  });
}

function startOwnerAction(simulation: Simulation, phone: Device): void {
  const { environment } = simulation;
  const performAction = environment.random.drawWeightedItem(OWNER_ACTION_WEIGHTS);
  phone.startOperation('user_action', async () => {
    const store = await phone.openStore();
    environment.logEvent(`  ${phone.name} ${performAction.name}`);
    await performAction(phone, store);
    if (environment.random.drawBoolean(SYNC_AFTER_ACTION_PROBABILITY)) {
      startSync(simulation, phone);
    }
  });
}

function startSync(_simulation: Simulation, phone: Device): void {
  phone.startOperation('sync', async () => phone.store?.dispatch(syncRecords()));
}

function startTrainerAction({ trainer }: Simulation): void {
  trainer.device.startOperation('user_action', () => trainer.performAction());
}

async function deliverDelayedRequest({ environment }: Simulation): Promise<void> {
  await environment.delayedDeliveries.shift()?.();
}

function skewClock({ environment }: Simulation, phone: Device): void {
  phone.clockOffsetMs = environment.random.drawItem(CLOCK_OFFSETS_MS);
}

function terminateApp(_simulation: Simulation, phone: Device): void {
  phone.terminateApp();
}

/** Uses only the remedies that the Sync screen offers. */
async function convergeDevices(simulation: Simulation): Promise<void> {
  await runOnEachPhone(simulation, async (phone, store) => {
    await store.dispatch(syncRecords());
    if (selectUnsentRecords(store.getState()).length > 0) {
      await correctFailedEdits(phone, store);
      await store.dispatch(syncRecords());
      await discardRejectedEdits(phone, store);
    }
  });
  while (simulation.environment.delayedDeliveries.length > 0) {
    await deliverDelayedRequest(simulation);
  }
  await runOnEachPhone(simulation, (_phone, store) => store.dispatch(syncRecords()));
}

/** Returns the state of each phone twice: as it is in memory, and after a restart. */
async function readDeviceStates(simulation: Simulation): Promise<DeviceState[]> {
  const states: DeviceState[] = [];
  for (const phase of ['before restart', 'after restart']) {
    await runOnEachPhone(simulation, async (phone, store) => {
      await store.dispatch(loadHistory());
      states.push({
        name: `${phone.name} ${phase}`,
        records: listLocalRecords(store),
        conflicts: store.getState().sync.conflicts,
      });
      phone.terminateApp();
    });
  }
  return states;
}

/** Runs `operation` to completion on one phone after the other. */
async function runOnEachPhone(
  simulation: Simulation,
  operation: (phone: Device, store: UserStore) => Promise<void>,
): Promise<void> {
  for (const phone of simulation.phones) {
    phone.startOperation('user_action', async () => operation(phone, await phone.openStore()));
    await finishOperations(simulation);
  }
}

/** Runs all remaining I/O. Throws if an operation failed unexpectedly or is deadlocked. */
async function finishOperations({ environment, phones, trainer }: Simulation): Promise<void> {
  await environment.scheduler.runTasks();
  for (const { name, runningOperations, unexpectedErrors } of [...phones, trainer.device]) {
    if (unexpectedErrors.length > 0) {
      throw new Error(`Unexpected error on ${name}`, { cause: unexpectedErrors[0] });
    }
    if (runningOperations.size > 0) {
      throw new Error(`Deadlock on ${name}: no I/O is pending for [${[...runningOperations]}]`);
    }
  }
}
