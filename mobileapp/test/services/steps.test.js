import { instantOf } from "../../src/rules/time";
import { syncHealth } from "../../src/services/healthSync";
import { loadRhythms } from "../../src/services/rhythms";
import { saveStepHour } from "../../src/services/steps";
import { writeManualSteps } from "../../src/storage/stepBuckets";
import { connectedAccount } from "../support/health";
import { march } from "../support/march";
import { openTestAccount } from "../support/testAccount";

const enter = (account, wallTime, count = 800) => saveStepHour(account, { wallTime, count });

test("an hour that has not begun is refused", async () => {
  await expect(enter(await openTestAccount(), "2027-03-18T13:00:00")).rejects.toThrow(
    "That hour has not begun yet.",
  );
});

test("an hour before the score's first day is refused, and that day is named", async () => {
  await expect(enter(await openTestAccount(), "2027-03-03T13:00:00")).rejects.toThrow("Thu 4 Mar");
});

test("an hour cannot be entered twice", async () => {
  const account = await openTestAccount();
  await enter(account, "2027-03-17T13:00:00", 1200);
  await expect(enter(account, "2027-03-17T13:00:00")).rejects.toThrow(
    "You already entered 1,200 steps for that hour.",
  );
});

test("a count entered at home replaces that hour of a day abroad, also after a sync", async () => {
  const hourStart = march(17, "13:00", "+09:00");
  const account = await connectedAccount({
    steps: [{ at: instantOf(hourStart), offset: 540, count: 50 }],
  });
  await syncHealth(account);
  await enter(account, "2027-03-17T13:00:00");
  await syncHealth(account);

  const { days } = await loadRhythms(account, march(18, "12:00"));
  expect(days.at(-1).steps.buckets).toMatchObject([{ hourStart, count: 800 }]);
});

describe("an hour entered in India", () => {
  const own = { id: "own", hourStart: march(17, "15:00", "+05:30"), count: 800 };

  test("hides the two London hours that it overlaps, and no other", async () => {
    const steps = ["08:00", "09:00", "10:00", "11:00"].map((clock) => ({
      at: instantOf(march(17, clock)),
      count: 50,
    }));
    const account = await connectedAccount({ steps });
    await syncHealth(account);
    await writeManualSteps(account.database, own);

    const { days } = await loadRhythms(account, march(18, "12:00"));
    const hours = days.at(-1).steps.buckets.map((bucket) => bucket.hourStart);
    expect(hours).toEqual([march(17, "08:00"), march(17, "11:00"), own.hourStart]);
  });

  test("cannot be overlapped by one entered in London", async () => {
    const account = await openTestAccount();
    await writeManualSteps(account.database, own);
    await expect(enter(account, "2027-03-17T09:00:00")).rejects.toThrow("You already entered");
  });
});
