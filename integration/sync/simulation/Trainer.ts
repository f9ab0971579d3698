import { randomUUID } from 'node:crypto';

import { requireSuccess } from '../../../dev/stack/apiUser';
import type { Assignment, SyncRecord, Workout } from '../../../src/api/generated';
import {
  editAssignment,
  withdrawAssignment,
  toAssignmentContent,
} from '../../../src/features/trainer/assignmentThunks';
import { buildWorkout } from '../../../src/testing/recordBuilders';
import type { TestUser } from '../backend';
import { Device } from './Device';
import type { Environment } from './environment';

const WITHDRAWAL_PROBABILITY = 0.1;

/** The owner's trainer. Edits go through the app and its faults; other calls go to the API. */
export class Trainer {
  readonly device: Device;
  private readonly user: TestUser;
  private readonly clientId: string;
  private editorAssignment: Assignment | null = null;

  constructor(environment: Environment, user: TestUser, clientId: string) {
    this.device = new Device(environment, 'trainer', user);
    this.user = user;
    this.clientId = clientId;
  }

  async performAction(): Promise<void> {
    const { random, scheduler } = this.device.environment;
    if (this.editorAssignment !== null) {
      return random.drawBoolean(WITHDRAWAL_PROBABILITY)
        ? this.withdrawWorkout(this.editorAssignment)
        : this.saveEditor(this.editorAssignment);
    }
    await scheduler.scheduleTask('trainer/network', async () => {
      const assignment = await this.fetchAssignment();
      if (assignment === undefined) {
        await this.assignWorkout();
      } else {
        this.editorAssignment = assignment;
      }
    });
  }

  async assignWorkout(): Promise<void> {
    const workout = buildWorkout({ title: this.device.createLabel() });
    const content = toAssignmentContent(workout);
    const body = { idempotencyKey: randomUUID(), clientIds: [this.clientId], content };
    const { copies } = await requireSuccess(this.user.api.POST('/trainer/assignments', { body }));
    for (const { workoutId } of copies) {
      await this.device.trackEdit(toRecord({ ...workout, id: workoutId }), [], Promise.resolve());
    }
  }

  private async fetchAssignment(): Promise<Assignment | undefined> {
    const params = { path: { id: this.clientId } };
    const client = await requireSuccess(this.user.api.GET('/trainer/clients/{id}', { params }));
    return client.assignments[0];
  }

  private async withdrawWorkout({ workout, version }: Assignment): Promise<void> {
    this.editorAssignment = null;
    const store = await this.device.openStore();
    await this.device.trackEdit(
      toRecord({ ...workout, deleted: true }),
      [toRecord(workout)],
      store.dispatch(withdrawAssignment(workout.id, version)),
    );
  }

  /** After a failure the editor stays open, so the next save has the same base version. */
  private async saveEditor(assignment: Assignment): Promise<void> {
    const store = await this.device.openStore();
    const workout = { ...assignment.workout, title: this.device.createLabel() };
    await this.device.trackEdit(
      toRecord(workout),
      [toRecord(assignment.workout)],
      store.dispatch(editAssignment(assignment, toAssignmentContent(workout))),
    );
    this.editorAssignment = null;
  }
}

function toRecord(data: Workout): SyncRecord {
  return { kind: 'workout', data };
}
