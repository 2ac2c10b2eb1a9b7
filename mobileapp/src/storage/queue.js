/** Runs jobs one after another. `close` lets the waiting ones finish and refuses any more. */
export function createQueue() {
  let lastJob = Promise.resolve();
  let isClosed = false;

  return {
    inTurn(job) {
      if (isClosed) return Promise.reject(new Error("The account is closed."));
      const result = lastJob.then(job);
      // The job's own caller hears of a failure; the next job only waits for it.
      lastJob = result.catch(() => {});
      return result;
    },
    close() {
      isClosed = true;
      return lastJob;
    },
  };
}
