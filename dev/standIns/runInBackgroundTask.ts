/** Runs `work` in its own low-priority task, so that a pending frame renders first. */
export const runInBackgroundTask = <Result>(work: () => Result): Promise<Result> =>
  scheduler.postTask(work, { priority: 'background' });
