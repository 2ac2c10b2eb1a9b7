import { createQueue } from "./queue";

const keyOf = (accountId) => `account.${accountId}`;

/** An account's small settings: one JSON object in the phone's key-value store. */
export function openSettings(keyValues, accountId) {
  const key = keyOf(accountId);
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

export const removeSettings = (keyValues, accountId) => keyValues.removeItem(keyOf(accountId));
