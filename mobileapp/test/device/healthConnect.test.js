import { MINUTE_MS, instantOf, timeAtOffset } from "../../src/rules/time";
import { march } from "../support/march";
import {
  getSdkStatus,
  readRecords,
  requestPermission,
} from "../support/nativeHealth/healthConnectLibrary";
import { connectedPhone, healthConnect } from "../support/nativeHealth/phones";

test("it asks to read five types and to write none", async () => {
  await connectedPhone(healthConnect);
  const types = ["HeartRate", "HeartRateVariabilityRmssd", "SleepSession", "Steps", "Weight"];
  expect(requestPermission).toHaveBeenLastCalledWith(
    types.map((recordType) => ({ accessType: "read", recordType })),
  );
});

test.each([
  [1, "absent"],
  [2, "needsInstall"],
  [3, "ready"],
])("the library's status %i means %s", async (status, availability) => {
  getSdkStatus.mockResolvedValueOnce(status);
  expect(await healthConnect.availability()).toBe(availability);
});

test("access is off once every type is revoked", async () => {
  const phone = await connectedPhone(healthConnect);
  expect(await phone.sync({ refused: ["heartRate", "hrv", "sleep", "steps", "weight"] })).toBe(
    "off",
  );
});

test("pages of 1,000, 1,000 and 300 with a last token of '' take three calls", async () => {
  const phone = await connectedPhone(healthConnect);
  const hrv = Array.from({ length: 2300 }, (_, index) => ({
    id: `hrv-${index}`,
    start: timeAtOffset(instantOf(march(10, "00:00")) + index * MINUTE_MS, 0),
    value: 50,
  }));
  readRecords.mockClear();
  await phone.sync({ hrv });

  const calls = readRecords.mock.calls.filter(([type]) => type === "HeartRateVariabilityRmssd");
  expect(calls).toHaveLength(3);
  expect(await phone.heart()).toHaveLength(2300);
});

test("a heart rate record that runs into the range keeps its samples in a later sync", async () => {
  const phone = await connectedPhone(healthConnect);
  const heartRate = [
    { id: "over midnight", start: march(15, "23:30"), end: march(16, "00:30"), value: 55 },
    { id: "later", start: march(16, "09:00"), value: 70 },
  ];
  await phone.sync({ heartRate });
  await phone.sync({ heartRate });
  expect(await phone.heart()).toHaveLength(3);
});

describe("a heart rate written every second for half an hour", () => {
  const heartRate = Array.from({ length: 1800 }, (_, second) => ({
    id: `beat-${second}`,
    start: timeAtOffset(instantOf(march(17, "03:00")) + second * 1000, 0),
    value: 55,
  }));

  test("keeps one sample a minute, also where a page ends inside a minute", async () => {
    const phone = await connectedPhone(healthConnect);
    await phone.sync({ heartRate });
    expect(await phone.heart()).toHaveLength(30);
  });

  test("keeps its ids when earlier seconds arrive later", async () => {
    const phone = await connectedPhone(healthConnect);
    const ids = () => phone.account.database.all("SELECT externalId FROM heartSamples ORDER BY at");
    await phone.sync({ heartRate: heartRate.slice(20) });
    const before = await ids();
    await phone.sync({ heartRate });
    expect(await ids()).toEqual(before);
  });
});
