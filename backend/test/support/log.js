import { EventEmitter, once } from "node:events";

/** Collects the JSON lines that pino writes. */
export function createLog() {
  const entries = [];
  const events = new EventEmitter();
  const find = (pattern) => entries.find((entry) => pattern.test(entry.msg));

  return {
    entries,
    text: () => JSON.stringify(entries),
    write(line) {
      entries.push(JSON.parse(line));
      events.emit("entry");
    },
    async waitFor(pattern) {
      while (!find(pattern)) await once(events, "entry");
      return find(pattern);
    },
  };
}
