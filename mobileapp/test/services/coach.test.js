import { messageBody } from "../../../backend/src/modules/coach/coach.validation";
import { datesEnding } from "../../src/rules/dates";
import { findPaper } from "../../src/rules/evidence";
import {
  buildRequest,
  loadThread,
  queueQuestion,
  sendOldestPending,
} from "../../src/services/coach";
import { storeTurns } from "../support/chatMessages";
import { storeMeals, timesOn } from "../support/meals";
import { nightsEnding, storeSleep } from "../support/nights";
import { openTestAccount } from "../support/testAccount";
import { TODAY } from "../support/testDevice";

const REPLY = { data: { text: "A reply", citations: [] } };

async function openWithLateWeekends() {
  const account = await openTestAccount();
  const times = { weekday: ["23:00", "07:00"], weekend: ["01:30", "09:30"] };
  await storeSleep(account, nightsEnding(TODAY, 28, times));
  return account;
}

test("a request carries the chronotype and social jetlag", async () => {
  const request = await buildRequest(await openWithLateWeekends(), "Why?");
  expect(request).toMatchObject({ chronotype: "Evening", socialJetlagHours: 2.5 });
});

test("a request carries the last 14 daily scores", async () => {
  const account = await openTestAccount();
  await storeSleep(account, nightsEnding(TODAY, 28, { weekday: ["23:00", "07:00"] }));
  const { scores } = await buildRequest(account, "Why?");
  expect(scores.map(({ sleep }) => sleep)).toEqual(Array(14).fill(100));
});

test("a request holds what the server asks for and nothing more", async () => {
  const account = await openWithLateWeekends();
  await storeTurns(account, 8);
  const request = await buildRequest(account, "Why?");
  expect(request).toEqual(messageBody.parse(request));
});

test("an empty account sends its unknown figures as null", async () => {
  const request = await buildRequest(await openTestAccount(), "Why?");
  expect(request).toMatchObject({ chronotype: null, socialJetlagHours: null });
});

test("the history is the last ten messages that got through, oldest first", async () => {
  const account = await openTestAccount();
  await storeTurns(account, 7);
  await queueQuestion(account, "Why?");
  const { history } = await buildRequest(account, "Why?");
  expect(history.map(({ text }) => text)).toEqual(
    [3, 4, 5, 6, 7].flatMap((turn) => [`Question ${turn}`, `Reply ${turn}`]),
  );
});

test("the app waits 70 seconds for a reply", async () => {
  const account = await openTestAccount();
  const request = jest.spyOn(account.device.http, "request").mockResolvedValue(REPLY);
  await queueQuestion(account, "Why?");
  await sendOldestPending(account);
  expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: 70_000 }));
});

test("a question that the server rejects does not hold up the next", async () => {
  const account = await openTestAccount();
  jest
    .spyOn(account.device.http, "request")
    .mockRejectedValueOnce({ response: { status: 400 } })
    .mockResolvedValue(REPLY);
  await queueQuestion(account, "First");
  await queueQuestion(account, "Second");

  await sendOldestPending(account);
  await sendOldestPending(account);

  expect(await loadThread(account, 10)).toMatchObject([
    { text: "A reply" },
    { text: "Second", status: "sent" },
    { text: "First", status: "failed" },
  ]);
});

test("a vague question gets papers on the only rhythm that has a score", async () => {
  const account = await openTestAccount();
  await storeMeals(account, timesOn(datesEnding(TODAY, 10), ["10:00"]));
  const { evidence } = await buildRequest(account, "Why is my score low?");
  expect(findPaper(evidence[0].id).tags).toContain("meal-timing");
});

test("a reply still opens after a paper that it cited has left the library", async () => {
  const account = await openTestAccount();
  await storeTurns(account, 1);
  await account.database.run(`UPDATE chatMessages SET citations = '["withdrawn"]'`);
  expect(await loadThread(account, 1)).toMatchObject([{ text: "Reply 1", citations: [] }]);
});
