import { appendFileSync, mkdirSync, rmSync } from "node:fs";
import path from "node:path";

export function createTestSharing(folder) {
  const shared = [];
  return {
    folder,
    /** The path of each file that was offered for sharing. */
    shared,
    async createFile(name) {
      const file = path.join(folder, name);
      mkdirSync(folder, { recursive: true });
      return {
        append: async (text) => appendFileSync(file, text),
        share: async () => void shared.push(file),
      };
    },
    removeAll: async () => rmSync(folder, { recursive: true, force: true }),
  };
}
