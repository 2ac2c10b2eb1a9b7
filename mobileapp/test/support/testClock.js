/** A clock that stands still until a test calls `set`. */
export function createTestClock(start) {
  const listeners = new Set();
  let state = start;
  return {
    now: () => Date.parse(state.now),
    timeZone: () => state.timeZone,
    uses24Hours: () => state.uses24Hours,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
