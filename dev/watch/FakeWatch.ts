import { v7 as generateId } from 'uuid';
import * as v from 'valibot';

import {
  PROTOCOL_VERSION,
  type SetBatch,
  type SnapshotExercise,
  type SnapshotSet,
  type SnapshotUser,
  type WatchSet,
} from '../../src/features/watch/protocol';
import type { WatchService } from '../../src/services/watch';
import { snapshotSchema } from './snapshotSchema';

export const DEFAULT_REPS = 8;

export interface FakeWatchState {
  isReachable: boolean;
  /** From the latest snapshot that was delivered. */
  user: SnapshotUser | null;
  queue: { userId: string; set: WatchSet }[];
}

/** Returns the sets of `exercise` as the watch shows them, with the queued sets applied. */
export function listDisplayedSets(
  exercise: SnapshotExercise,
  { queue }: FakeWatchState,
): SnapshotSet[] {
  const setsById = new Map(exercise.sets.map((set) => [set.id, set]));
  for (const { set } of queue.filter((entry) => entry.set.sessionExerciseId === exercise.id)) {
    setsById.set(set.setLogId, { ...set, id: set.setLogId });
  }
  return [...setsById.values()];
}

/** A watch in memory. The app uses it as its `WatchService`, and a test or the panel operates it. */
export class FakeWatch implements WatchService {
  state: FakeWatchState = { isReachable: true, user: null, queue: [] };
  /** Every message that reached the phone, oldest first. */
  readonly sentMessages: string[] = [];

  private queueId = generateId();
  private lastSequenceNumber = 0;
  private undeliveredSnapshot: string | null = null;
  private readonly messageListeners = new Set<(json: string) => void>();
  private readonly stateListeners = new Set<() => void>();

  async sendSnapshot(json: string): Promise<void> {
    this.undeliveredSnapshot = json;
    this.receiveSnapshot();
  }

  onMessage(listener: (json: string) => void): () => void {
    this.messageListeners.add(listener);
    // Replaces the watch app's retry timer.
    this.sendQueuedSets();
    return () => this.messageListeners.delete(listener);
  }

  onStateChange(listener: () => void): () => void {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  }

  setReachable(isReachable: boolean): void {
    this.updateState({ isReachable });
    this.receiveSnapshot();
    this.sendQueuedSets();
  }

  /** Logs the next open set of an exercise, or else an extra set, with `changes` to its prefill. */
  logSet(exerciseIndex: number, changes: Partial<WatchSet> = {}): void {
    const { user, queue } = this.state;
    const exercise = user?.activeSession?.exercises[exerciseIndex];
    if (!user?.activeSession || !exercise) {
      throw new Error(`The watch has no active exercise at index ${exerciseIndex}`);
    }
    const sets = listDisplayedSets(exercise, this.state);
    const openSet = sets.find(({ completedAt }) => completedAt === null);
    const prefill = openSet ?? sets.at(-1);

    this.lastSequenceNumber += 1;
    const set: WatchSet = {
      sequenceNumber: this.lastSequenceNumber,
      setLogId: openSet?.id ?? generateId(),
      sessionId: user.activeSession.id,
      sessionTitle: user.activeSession.title,
      sessionExerciseId: exercise.id,
      exerciseId: exercise.exerciseId,
      setType: openSet?.setType ?? 'normal',
      weightKg: prefill?.weightKg ?? null,
      enteredUnit: prefill?.enteredUnit ?? user.unit,
      reps: prefill?.reps ?? DEFAULT_REPS,
      completedAt: new Date().toISOString(),
      ...changes,
    };
    this.updateState({ queue: [...queue, { userId: user.id, set }] });
    this.sendQueuedSets();
  }

  sendMessage(json: string): void {
    if (!this.state.isReachable) return;
    this.sentMessages.push(json);
    this.messageListeners.forEach((listener) => listener(json));
  }

  reinstallApp(): void {
    this.queueId = generateId();
    this.lastSequenceNumber = 0;
    this.updateState({ user: null, queue: [] });
    this.sendQueuedSets();
  }

  private sendQueuedSets(): void {
    const userId = this.state.user?.id ?? null;
    const sets = this.state.queue.filter((entry) => entry.userId === userId).map(({ set }) => set);
    const batch: SetBatch = { version: PROTOCOL_VERSION, queueId: this.queueId, userId, sets };
    this.sendMessage(JSON.stringify(batch));
  }

  private receiveSnapshot(): void {
    if (!this.state.isReachable || this.undeliveredSnapshot === null) return;
    const { user, deletedUserId } = v.parse(snapshotSchema, JSON.parse(this.undeliveredSnapshot));
    this.undeliveredSnapshot = null;

    const hasUserChanged = user?.id !== this.state.user?.id;
    const acknowledgement = user?.acknowledgements.find(({ queueId }) => queueId === this.queueId);
    const queue = this.state.queue
      .filter(({ userId }) => userId !== deletedUserId)
      .filter(
        ({ userId, set }) =>
          userId !== user?.id || set.sequenceNumber > (acknowledgement?.sequenceNumber ?? 0),
      );
    this.updateState({ user, queue });
    if (hasUserChanged) this.sendQueuedSets();
  }

  private updateState(changes: Partial<FakeWatchState>): void {
    this.state = { ...this.state, ...changes };
    this.stateListeners.forEach((listener) => listener());
  }
}
