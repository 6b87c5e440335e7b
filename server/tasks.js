/** Tracks in-flight work, so that shutdown can wait for it even after its client disconnected. */
export function createTaskTracker() {
  const pendingTasks = new Set();

  return {
    /** Returns `promise`; the caller still handles its rejection. */
    track(promise) {
      const removeTask = () => pendingTasks.delete(promise);
      pendingTasks.add(promise);
      promise.then(removeTask, removeTask);
      return promise;
    },
    async waitUntilIdle() {
      while (pendingTasks.size > 0) {
        await Promise.allSettled(pendingTasks);
      }
    },
  };
}
