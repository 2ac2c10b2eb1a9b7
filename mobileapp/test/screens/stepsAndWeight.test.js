import { screen } from "@testing-library/react-native";
import { instantOf } from "../../src/rules/time";
import { writeManualSteps } from "../../src/storage/stepBuckets";
import { updateUser } from "../../src/storage/users";
import { writeManualWeight } from "../../src/storage/weightEntries";
import { pick, tap, typeInto } from "../support/actions";
import { connectedTo } from "../support/health";
import { march } from "../support/march";
import { startApp } from "../support/startApp";

const NINE = march(17, "09:00");

const ownSteps = ({ database }) =>
  writeManualSteps(database, { id: "own", hourStart: NINE, count: 800 });
const ownWeight = ({ database }) => writeManualWeight(database, { id: "own", at: NINE, kg: 72.5 });
const inPounds = ({ database }) => updateUser(database, { weightUnit: "lb" });

async function startAndTap(buttons, seed) {
  const phone = await startApp({ seed });
  for (const button of buttons) await tap(button);
  return phone;
}

async function saveAs(label, text) {
  await typeInto(label, text);
  await tap("Save");
}

describe("steps", () => {
  const TO_NEW_HOUR = [/^Activity:/, "Add steps"];
  const TO_STORED_HOUR = [/^Activity:/, /Wed 17 Mar/, /09:00 to 10:00/];

  test("'1 200' is saved for the hour that the picked time falls in", async () => {
    const phone = await startAndTap(TO_NEW_HOUR);
    await pick(phone, "Date", "2027-03-17");
    await pick(phone, "Hour", 9 * 60 + 40);
    await saveAs("Steps in the hour", "1 200");
    expect(await screen.findByText("1,200 steps")).toBeOnTheScreen();
    expect(await phone.rows("SELECT hourStart FROM stepBuckets")).toEqual([{ hourStart: NINE }]);
  });

  test("02:00 added on a day's page is listed on that page", async () => {
    const phone = await startAndTap([/^Activity:/, /Wed 17 Mar/, "Add steps"], ownSteps);
    await pick(phone, "Hour", 2 * 60);
    await saveAs("Steps in the hour", "300");
    expect(await screen.findByText("300 steps")).toBeOnTheScreen();
  });

  test("a date that the user picked there stays when the hour changes", async () => {
    const phone = await startAndTap([/^Activity:/, /Wed 17 Mar/, "Add steps"], ownSteps);
    await pick(phone, "Date", "2027-03-15");
    await pick(phone, "Hour", 2 * 60);
    await saveAs("Steps in the hour", "300");
    await screen.findByText("Steps saved");
    expect(await phone.rows("SELECT hourStart FROM stepBuckets WHERE count = 300")).toEqual([
      { hourStart: march(15, "02:00") },
    ]);
  });

  test("an impossible count gets the range", async () => {
    await startAndTap(TO_NEW_HOUR);
    await saveAs("Steps in the hour", "90000");
    expect(await screen.findByText("Enter a whole number from 0 to 20,000.")).toBeOnTheScreen();
  });

  test.each([
    ["the user's own hour", ownSteps],
    ["the health store's hour", connectedTo({ steps: [{ at: instantOf(NINE), count: 800 }] })],
  ])("a new count replaces %s", async (_, seed) => {
    await startAndTap(TO_STORED_HOUR, seed);
    await saveAs("Steps in the hour", "950");
    expect(await screen.findByText("950 steps")).toBeOnTheScreen();
    expect(screen.queryByText("800 steps")).toBeNull();
  });

  test("an hour is deleted after a question", async () => {
    await startAndTap(TO_STORED_HOUR, ownSteps);
    await tap("Delete steps");
    await tap("Delete");
    expect(await screen.findByText("No steps on this day.")).toBeOnTheScreen();
  });
});

describe("weight", () => {
  const TO_NEW_WEIGHT = [/^Meals:/, "Add weight"];
  const TO_STORED_WEIGHT = [/^Meals:/, /Wed 17 Mar/];

  test("'72,5' is listed with the meals rhythm as 72.5 kg", async () => {
    await startAndTap(TO_NEW_WEIGHT);
    await saveAs("Weight in kg", "72,5");
    expect(await screen.findByText("72.5 kg")).toBeOnTheScreen();
  });

  test("pounds are shown as pounds and stored as kilograms", async () => {
    const phone = await startAndTap(TO_NEW_WEIGHT, inPounds);
    await saveAs("Weight in lb", "160");
    expect(await screen.findByText("160.0 lb")).toBeOnTheScreen();
    expect(await phone.rows("SELECT kg FROM weightEntries")).toEqual([
      { kg: expect.closeTo(72.575) },
    ]);
  });

  test("an impossible weight gets the range in the user's unit", async () => {
    await startAndTap(TO_NEW_WEIGHT, inPounds);
    await saveAs("Weight in lb", "16");
    expect(await screen.findByText("Enter a weight from 44 to 880 lb.")).toBeOnTheScreen();
  });

  test("a time in the future is refused", async () => {
    const phone = await startAndTap(TO_NEW_WEIGHT);
    await pick(phone, "Date", "2027-03-19");
    await saveAs("Weight in kg", "72");
    expect(await screen.findByText("That time is in the future.")).toBeOnTheScreen();
  });

  test("changing only the time keeps the weight exact in another unit", async () => {
    const seed = (account) => Promise.all([ownWeight(account), inPounds(account)]);
    const phone = await startAndTap(TO_STORED_WEIGHT, seed);
    await pick(phone, "Time", 8 * 60);
    await tap("Save");
    await screen.findByText(/^08:00 ·/);
    expect(await phone.rows("SELECT kg FROM weightEntries")).toEqual([{ kg: 72.5 }]);
  });

  test("a weight is deleted after a question", async () => {
    await startAndTap(TO_STORED_WEIGHT, ownWeight);
    await tap("Delete weight");
    await tap("Delete");
    expect(await screen.findByText(/^No weight recorded/)).toBeOnTheScreen();
  });

  test("earlier weights are a tap away", async () => {
    const weight = [14, 15, 16, 17].map((day) => ({
      externalId: `weight-${day}`,
      at: instantOf(march(day, "07:00")),
      kg: 56 + day,
    }));
    await startAndTap([/^Meals:/, "Show earlier weights"], connectedTo({ weight }));
    expect(await screen.findByText("70.0 kg")).toBeOnTheScreen();
  });

  test("closing the sheet asks before typed text is dropped", async () => {
    await startAndTap(TO_NEW_WEIGHT);
    await typeInto("Weight in kg", "72");
    await tap("Close");
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
