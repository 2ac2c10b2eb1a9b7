import { march } from "../support/march";
import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  requestAuthorization,
} from "../support/nativeHealth/healthKitLibrary";
import { connectedPhone, healthKit } from "../support/nativeHealth/phones";

test("it asks to read five types and to write none", async () => {
  await healthKit.askPermission();
  expect(requestAuthorization).toHaveBeenLastCalledWith({
    toRead: [
      "HKQuantityTypeIdentifierHeartRate",
      "HKQuantityTypeIdentifierHeartRateVariabilitySDNN",
      "HKCategoryTypeIdentifierSleepAnalysis",
      "HKQuantityTypeIdentifierStepCount",
      "HKQuantityTypeIdentifierBodyMass",
    ],
  });
});

test("a device without Health says that it is absent", async () => {
  isHealthDataAvailable.mockReturnValueOnce(false);
  expect(await healthKit.availability()).toBe("absent");
});

test("a refusal, which iOS hides, shows as a sync in which nothing arrived", async () => {
  const phone = await connectedPhone(healthKit);
  const weight = [{ id: "weight", start: march(17, "07:10"), value: 72.5 }];
  expect(await phone.sync({ weight, refused: ["weight"] })).toBe("empty");
});

test("nothing is read on a restored phone that has not been asked", async () => {
  const phone = await connectedPhone(healthKit);
  getRequestStatusForAuthorization.mockResolvedValueOnce(1);
  expect(await phone.sync({})).toBe("off");
});

test("a zone that the phone does not know by name is taken as the user's own", async () => {
  const phone = await connectedPhone(healthKit, { timeZone: "Asia/Tokyo" });
  const at = march(17, "07:10", "+09:00");
  await phone.sync({ weight: [{ id: "weight", start: at, value: 70, timeZone: "Local Time" }] });
  expect(await phone.weights()).toEqual([{ at, kg: 70 }]);
});

test.each([
  ["overlaps", march(16, "23:00"), march(17, "07:00")],
  ["ends just before", march(17, "01:30"), march(17, "02:45")],
])("time in bed that %s a full night does not stretch it", async (_, start, end) => {
  const phone = await connectedPhone(healthKit);
  const inBed = { id: "phone", start, end, stages: [{ stage: "inBed", start, end }] };
  const night = { start: march(17, "03:30"), end: march(17, "11:30") };
  await phone.sync({ sleep: [inBed, { id: "watch", ...night }] });
  expect(await phone.sleep()).toContainEqual(night);
});
