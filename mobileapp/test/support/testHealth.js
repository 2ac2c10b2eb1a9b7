/**
 * A HealthSource that serves what a test puts in `records`. `answer` is what the user will say when
 * asked, and a `failure` is thrown by the reading of weight.
 */
export function createTestHealth() {
  const within = (type) => async (range) =>
    health.records[type].filter(
      ({ at, start = at, end = at }) => end >= range.from && start < range.to,
    );

  const health = {
    records: { heartRate: [], hrv: [], sleep: [], steps: [], weight: [] },
    store: "ready",
    permission: "denied",
    answer: "granted",
    failure: null,
    opened: [],

    name: "Health Connect",
    hrvMeasure: "RMSSD",
    whereToAllow: "In Health Connect, tap App permissions, then Daykeel.",
    availability: async () => health.store,
    install: async () => health.opened.push("install"),
    checkPermission: async () => health.permission,
    async askPermission() {
      health.permission = health.answer;
      return health.permission;
    },
    openSettings: async () => health.opened.push("settings"),
    read: {
      heartRate: within("heartRate"),
      hrv: within("hrv"),
      sleep: within("sleep"),
      steps: within("steps"),
      weight: (range) =>
        health.failure ? Promise.reject(health.failure) : within("weight")(range),
    },
  };
  return health;
}
