import { appendFileSync, existsSync, readFileSync } from "node:fs";

const FILE = new URL("deleted-ids.txt", import.meta.url);

/** The ids of deleted accounts, kept on disk so that a restart does not bring one back. */
export const deletedIdsFile = {
  has: (id) => existsSync(FILE) && readFileSync(FILE, "utf8").includes(id),
  add: (id) => appendFileSync(FILE, `${id}\n`),
};
