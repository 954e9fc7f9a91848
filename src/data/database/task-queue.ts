/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  add<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
