const jobs = [];

/** Runs `job` when the test or benchmark ends. The last one added runs first. */
export const afterwards = (job) => jobs.push(job);

export async function runCleanUps() {
  while (jobs.length > 0) await jobs.pop()();
}
