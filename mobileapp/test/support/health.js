import { instantOf } from "../../src/rules/time";
import { askForHealthAccess } from "../../src/services/healthSync";
import { openTestAccount } from "./testAccount";

/** A session as a HealthSource gives it. */
export const sleepPiece = ({ start, end }) => ({
  externalId: `sleep-${start}`,
  start: instantOf(start),
  end: instantOf(end),
});

export const heartSample = (time, value) => ({
  externalId: `${value}-at-${time}`,
  at: instantOf(time),
  value,
});

/** A seed: the health store holds these `records`, and the user has allowed reading them. */
export const connectedTo = (records) => (account) => {
  Object.assign(account.device.health.records, records);
  return askForHealthAccess(account);
};

export async function connectedAccount(records) {
  const account = await openTestAccount();
  await connectedTo(records)(account);
  return account;
}
