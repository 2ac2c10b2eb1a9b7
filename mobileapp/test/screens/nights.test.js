import { screen } from "@testing-library/react-native";
import { choose, flip, pick, setClock, tap } from "../support/actions";
import { night, nightsEnding } from "../support/nights";
import { startOnClock } from "../support/startOnClock";
import { TODAY } from "../support/testDevice";

const USUAL = ["23:00", "07:00"];
const WEEK = nightsEnding(TODAY, 7, { weekday: USUAL });
const RECORDED = { ...night(TODAY, ...USUAL), source: "health" };

async function openNight(sleep, row = /^Thu 18 Mar/) {
  const phone = await startOnClock(sleep);
  await tap("See all");
  await tap(row);
  return phone;
}

async function backToClock() {
  await tap("Done");
  await tap("Back");
}

async function deleteTheNight() {
  await tap("Edit or delete");
  await tap("Delete sleep");
  await tap("Delete");
}

test("marking a date a day off changes the result at once", async () => {
  await openNight(WEEK);
  await choose("Day off");
  await backToClock();
  expect(await screen.findByText("mid-sleep over 3 nights")).toBeOnTheScreen();
});

test("a night that is left out no longer counts", async () => {
  await openNight(WEEK, /^Sun 14 Mar/);
  await flip("Leave out of my chronotype");
  await backToClock();
  expect(await screen.findByLabelText("Day-off nights: 1 of 2")).toBeOnTheScreen();
});

test("corrected times take the place of a recorded night", async () => {
  const phone = await openNight([RECORDED]);
  await tap("Correct the times");
  await pick(phone, "Fell asleep", 60);
  await tap("Save");
  expect(await screen.findByText("01:00 to 07:00 · entered by you")).toBeOnTheScreen();
});

test("deleting a correction brings the recorded night back", async () => {
  await openNight([RECORDED, night(TODAY, "01:00", "07:00")]);
  await deleteTheNight();
  expect(await screen.findByText(/^23:00 to 07:00 · from /)).toBeOnTheScreen();
});

test("a deleted night leaves its date empty", async () => {
  await openNight(WEEK);
  await deleteTheNight();
  expect(await screen.findByText("No night recorded")).toBeOnTheScreen();
});

test("editing a night from another zone keeps its offset", async () => {
  const phone = await openNight([night(TODAY, ...USUAL, "+09:00")]);
  await tap("Edit or delete");
  await pick(phone, "Woke up", 8 * 60);
  await tap("Save");
  await screen.findByText("23:00 to 08:00 · entered by you");
  expect(await phone.rows(`SELECT start, "end" FROM sleepSessions`)).toEqual([
    { start: "2027-03-17T23:00:00+09:00", end: "2027-03-18T08:00:00+09:00" },
  ]);
});

test("the form shows the offset of a night from another zone", async () => {
  await openNight([night(TODAY, ...USUAL, "+09:00")]);
  await tap("Edit or delete");
  expect(await screen.findAllByText("Local time, UTC+9")).toHaveLength(2);
});

test("after a move of five time zones, a past night stays put and is pointed out", async () => {
  const phone = await startOnClock([night(TODAY, ...USUAL)]);
  await tap("See all");
  await setClock(phone, { timeZone: "America/Bogota" });
  expect(await screen.findByText("Workday · 8 h · Another time zone (UTC)")).toBeOnTheScreen();
  expect(screen.getByText("23:00 to 07:00")).toBeOnTheScreen();
});

test("a night from before the 28 days can be reached", async () => {
  await startOnClock([night("2026-12-01", ...USUAL)]);
  await tap("See all");
  await tap("Show earlier nights");
  expect(await screen.findByText("Tue 1 Dec")).toBeOnTheScreen();
});

test("changing only the kind of day leaves a recorded night to its health store", async () => {
  const phone = await openNight([RECORDED]);
  await tap("Correct the times");
  await choose("Day off");
  await tap("Save");
  await screen.findByRole("button", { name: "Done" });
  expect(await phone.rows("SELECT source FROM sleepSessions")).toEqual([{ source: "health" }]);
});

test("a night typed in between two nights abroad is in their time zone", async () => {
  const inAuckland = ["2027-03-14", "2027-03-16"].map((date) => night(date, ...USUAL, "+13:00"));
  await openNight(inAuckland, /^Mon 15 Mar/);
  await tap("Add this night");
  await tap("Save");
  expect(await screen.findByText("Another time zone (UTC+13)")).toBeOnTheScreen();
});

test("a nap after a night flight is in the phone's time zone", async () => {
  const flight = { start: "2027-03-16T22:00:00-04:00", end: "2027-03-17T07:00:00+00:00" };
  const phone = await openNight([flight], /^Wed 17 Mar/);
  await tap("Add another sleep");
  await pick(phone, "Fell asleep", 14 * 60);
  await pick(phone, "Woke up", 15 * 60);
  await tap("Save");
  expect(await screen.findByText("1 h · not counted")).toBeOnTheScreen();
});
