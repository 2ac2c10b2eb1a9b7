import { screen } from "@testing-library/react-native";
import { lightTheme } from "../../src/constants/theme";
import { datesEnding } from "../../src/rules/dates";
import { setClock } from "../support/actions";
import { fourWeeks } from "../support/chronotype";
import { storeMeals } from "../support/meals";
import { isWeekend, night, nightsEnding } from "../support/nights";
import { startOnClock } from "../support/startOnClock";
import { TODAY } from "../support/testDevice";

const USUAL = ["23:00", "07:00"];
const LIE_IN = ["01:30", "09:30"];

describe("with too few nights", () => {
  const sundayToThursday = nightsEnding(TODAY, 5, { weekday: USUAL });

  test("both counts and what is missing are shown", async () => {
    await startOnClock(sundayToThursday);
    expect(await screen.findByText("Not enough nights yet")).toBeOnTheScreen();
    expect(screen.getByLabelText("Workday nights: 4, enough")).toBeOnTheScreen();
    expect(screen.getByLabelText("Day-off nights: 1 of 2")).toBeOnTheScreen();
    expect(screen.getByText(/Add 1 more night before a day off,/)).toBeOnTheScreen();
  });

  test("the chart of nights shows from the first night on", async () => {
    await startOnClock([night(TODAY, ...USUAL)]);
    expect(await screen.findByLabelText(/^Chart of 1 workday night,/)).toBeOnTheScreen();
  });
});

test("four nights give an early estimate with its likely range", async () => {
  await startOnClock(nightsEnding("2027-03-16", 4, { weekday: USUAL, weekend: LIE_IN }));
  expect(await screen.findByText("Early estimate")).toBeOnTheScreen();
  expect(screen.getByText("Likely 04:05 to 06:55, close to Intermediate")).toBeOnTheScreen();
});

test("the correction is shown step by step in the user's numbers", async () => {
  await startOnClock(fourWeeks(["23:30", "06:30"], ["01:00", "10:00"]));
  expect(await screen.findByLabelText("Catch-up: 1 h 26 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Mid-sleep on days off: 05:30")).toBeOnTheScreen();
  expect(screen.getByLabelText("Less half the catch-up: 43 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Corrected mid-sleep: 04:47")).toBeOnTheScreen();
});

test("times follow a phone set to 12 hours", async () => {
  await startOnClock(fourWeeks(USUAL, LIE_IN), { uses24Hours: false });
  expect(await screen.findByText("11:00 PM to 7:00 AM")).toBeOnTheScreen();
});

describe("social jetlag", () => {
  test("of 1.96 h shows as 2.0 in amber, with a word", async () => {
    // Days off are 117 and 118 minutes later.
    const daysOff = [night("2027-03-13", "00:57", "08:57"), night("2027-03-14", "00:58", "08:58")];
    await startOnClock([...daysOff, ...nightsEnding(TODAY, 2, { weekday: USUAL })]);
    expect(await screen.findByText("2.0 h")).toHaveStyle({ color: lightTheme.colors.amber });
    expect(screen.getByText("High")).toBeOnTheScreen();
  });

  test("is compared with the 28 days before", async () => {
    const before = nightsEnding("2027-02-18", 28, { weekday: USUAL, weekend: ["02:00", "10:00"] });
    await startOnClock([...before, ...fourWeeks(USUAL, LIE_IN)]);
    expect(await screen.findByText(/0\.5 h less than in the 28 days before/)).toBeOnTheScreen();
  });

  test("comes with one suggestion", async () => {
    await startOnClock(fourWeeks(USUAL, LIE_IN));
    expect(await screen.findByText("Try getting up by 08:00 on days off")).toBeOnTheScreen();
  });

  test("tells someone who is already up in time to keep to it", async () => {
    await startOnClock(fourWeeks(USUAL, ["02:00", "07:15"]));
    expect(await screen.findByText("Keep getting up by 08:00 on days off")).toBeOnTheScreen();
  });

  test("of a night worker is stated with no suggestion", async () => {
    await startOnClock(fourWeeks(["09:00", "16:00"], ["00:00", "07:00"]), {
      now: `${TODAY}T18:00:00+00:00`,
    });
    expect(await screen.findByText("You sleep 9 h earlier on days off.")).toBeOnTheScreen();
    expect(screen.queryByText(/Try getting up/)).toBeNull();
  });
});

test("meals are set against the clock", async () => {
  const times = datesEnding("2027-03-16", 4).flatMap((date) =>
    [isWeekend(date) ? "11:00" : "08:00", "20:00"].map((time) => `${date}T${time}:00+00:00`),
  );
  await startOnClock(fourWeeks(USUAL), { seed: (account) => storeMeals(account, times) });
  expect(await screen.findByLabelText("Eating jetlag: 1 h 30 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last meal to sleep: 3 h")).toBeOnTheScreen();
});

test("a night worker is told why meals are not compared", async () => {
  await startOnClock(fourWeeks(["08:00", "15:00"], USUAL));
  expect(await screen.findByText(/first and last meals cannot be compared/)).toBeOnTheScreen();
});

test("the window moves on at midnight while the app stays open", async () => {
  const phone = await startOnClock(fourWeeks(USUAL));
  await screen.findByText("28 nights");
  await setClock(phone, { now: "2027-03-19T00:00:00+00:00" });
  expect(await screen.findByText("27 nights")).toBeOnTheScreen();
});

test("the Clock carries the medical notice", async () => {
  await startOnClock([]);
  expect(await screen.findByText(/not a medical device/)).toBeOnTheScreen();
});
