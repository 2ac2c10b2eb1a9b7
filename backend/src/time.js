export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const addMs = (time, milliseconds) => new Date(time.getTime() + milliseconds);

/** As YYYY-MM-DD. */
export const utcDateOf = (time) => time.toISOString().slice(0, 10);

export const msUntilUtcMidnight = (time) => DAY_MS - (time.getTime() % DAY_MS);
