/** What the phone says of its network. It is online until a test calls `report`. */
export function createTestNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    report(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
