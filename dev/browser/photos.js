// A browser has no file system, so the Cache API serves as each account's photo folder.
import phonePhotos from "../../mobileapp/src/device/photos";

const folderName = (accountId) => `photos-${accountId}`;
const folderOf = (accountId) => caches.open(folderName(accountId));

// A photo keeps one address, or every refresh of a list would load it anew.
const addresses = new Map();

export default {
  // A browser's file dialog has no limit.
  pick: async (limit) => (await phonePhotos.pick(limit)).slice(0, limit),

  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  async keep(accountId, name, uri) {
    const folder = await folderOf(accountId);
    await folder.put(`/${name}`, await fetch(uri));
    URL.revokeObjectURL(uri);
  },

  discardCopy: async (uri) => URL.revokeObjectURL(uri),

  // Copies live in memory and go with the page.
  async discardAllCopies() {},

  async uriOf(accountId, name) {
    if (!addresses.has(name)) {
      const stored = await caches.match(`/${name}`, { cacheName: folderName(accountId) });
      addresses.set(name, stored && URL.createObjectURL(await stored.blob()));
    }
    return addresses.get(name);
  },

  async listNames(accountId) {
    const requests = await (await folderOf(accountId)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  remove: async (accountId, name) => (await folderOf(accountId)).delete(`/${name}`),

  removeAll: (accountId) => caches.delete(folderName(accountId)),
};
