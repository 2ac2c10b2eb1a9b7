import { createQueue } from "./queue";

/** An account's small settings: one JSON object in the phone's key-value store. */
export function openSettings(keyValues, accountId) {
  const key = `account.${accountId}`;
  const queue = createQueue();
  const read = async () => JSON.parse(await keyValues.getItem(key)) ?? {};

  return {
    read: () => queue.inTurn(read),
    update: (changes) =>
      queue.inTurn(async () =>
        keyValues.setItem(key, JSON.stringify({ ...(await read()), ...changes })),
      ),
    close: queue.close,
  };
}
