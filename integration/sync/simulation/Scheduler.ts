import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { Random } from './Random';

interface Task {
  queueName: string;
  runOperation: () => Promise<void>;
}

/**
 * Runs the I/O of all devices one operation at a time, in a seeded order. Between two operations
 * the app's code runs until it waits for I/O again, so real timing never affects a run.
 */
export class Scheduler {
  private readonly random: Random;
  private tasks: Task[] = [];

  constructor(random: Random) {
    this.random = random;
  }

  /**
   * Operations with the same `queueName` run in order. If `operation` rejects, `runTasks` rejects
   * and the caller does not, so that the app cannot handle a failure of the test itself.
   */
  scheduleTask<Result>(queueName: string, operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve) => {
      this.tasks.push({ queueName, runOperation: async () => resolve(await operation()) });
    });
  }

  /** Runs `maxTaskCount` tasks, or fewer if none remains. */
  async runTasks(maxTaskCount: number = Infinity): Promise<void> {
    await flushMicrotasks();
    for (let taskCount = 0; taskCount < maxTaskCount && this.tasks.length > 0; taskCount += 1) {
      const nextTask = this.random.drawItem(this.listQueueHeads());
      this.tasks = this.tasks.filter((task) => task !== nextTask);
      await nextTask.runOperation();
      await flushMicrotasks();
    }
  }

  private listQueueHeads(): Task[] {
    return this.tasks.filter(
      (task) => task === this.tasks.find(({ queueName }) => queueName === task.queueName),
    );
  }
}
