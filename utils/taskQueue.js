/** Runs asynchronous tasks one at a time, in the order they were enqueued. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  let pendingCount = 0;

  return {
    hasPendingTasks: () => pendingCount > 0,

    /** Settles with the outcome of `runTask`, whatever the outcome of earlier tasks. */
    enqueueTask(runTask) {
      pendingCount += 1;
      lastResult = lastResult.then(runTask, runTask).finally(() => {
        pendingCount -= 1;
      });
      return lastResult;
    },
  };
}
