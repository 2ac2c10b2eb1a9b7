import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

const namesIn = (folder) => (fs.existsSync(folder) ? fs.readdirSync(folder) : []);
const erase = (target) => fs.rmSync(target, { recursive: true, force: true });

/** The photo adapter on a scratch folder. A URI here is a file's path. */
export function createTestPhotos(root) {
  const copies = path.join(root, "copies");
  let documents = path.join(root, "documents");
  const stored = (...parts) => path.join(documents, ...parts);

  function writeCopy(bytes) {
    const uri = path.join(copies, randomUUID());
    fs.mkdirSync(copies, { recursive: true });
    fs.writeFileSync(uri, bytes);
    return uri;
  }

  function handOver(answer = []) {
    if (answer instanceof Error) throw answer;
    return answer.map(({ name, bytes, size = bytes.length }) => ({
      uri: writeCopy(bytes),
      name,
      size,
    }));
  }

  const photos = {
    /** What the next picks give: each a list of `{ name, bytes }`, or an error to throw. */
    answers: [],
    /** The same, for picks that Android interrupted. */
    interruptedAnswers: [],
    copiesLeft: () => namesIn(copies),
    storedFiles: () =>
      namesIn(documents).flatMap((id) => namesIn(stored(id)).map((name) => stored(id, name))),
    /** What iOS does to an app's folder at an update. */
    moveFolder() {
      const moved = path.join(root, randomUUID());
      fs.renameSync(documents, moved);
      documents = moved;
    },

    pick: async (limit) => handOver(photos.answers.shift()).slice(0, limit),
    takeInterruptedPick: async () => handOver(photos.interruptedAnswers.shift()),
    read: (uri) => fs.promises.readFile(uri),
    hash: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    shrink(uri, longestSide) {
      // Loaded here, since it is slow to load and most tests shrink nothing.
      const sharp = require("sharp");
      return sharp(uri, { autoOrient: true })
        .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
        .jpeg()
        .toBuffer()
        .then(writeCopy, () => null);
    },
    async keep(accountId, name, uri) {
      fs.mkdirSync(stored(accountId), { recursive: true });
      fs.renameSync(uri, stored(accountId, name));
    },
    discardCopy: async (uri) => erase(uri),
    discardAllCopies: async () => erase(copies),
    uriOf: async (accountId, name) => stored(accountId, name),
    listNames: async (accountId) => namesIn(stored(accountId)),
    remove: async (accountId, name) => erase(stored(accountId, name)),
    removeAll: async (accountId) => [stored(accountId), copies].forEach(erase),
  };
  return photos;
}
