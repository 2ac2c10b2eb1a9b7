import { datesEnding } from "../../src/rules/dates";
import { END_OF_TIME, loadMealPage, saveMeal } from "../../src/services/meals";
import { storeMeals } from "../support/meals";
import { nightsEnding, storeSleep } from "../support/nights";
import { lunchPhoto } from "../support/photoFiles";
import { importFiles } from "../support/photoImport";
import { openTestAccount } from "../support/testAccount";
import { TODAY } from "../support/testDevice";

async function loadAllPages(account, before = END_OF_TIME) {
  const page = await loadMealPage(account, TODAY, before);
  return page.nextBefore ? [page, ...(await loadAllPages(account, page.nextBefore))] : [page];
}

describe.each([
  ["by night", ["23:00", "07:00"]],
  ["by day", ["08:00", "16:00"]],
  ["in the evening", ["18:00", "02:00"]],
])("for someone who sleeps %s, the pages", (_, weekday) => {
  const clocks = ["00:15", "03:00", "07:30", "12:00", "17:00", "22:00", "23:30"];
  const times = datesEnding(TODAY, 30).flatMap((date) =>
    clocks.map((clock) => `${date}T${clock}:00+00:00`),
  );
  let pages;

  beforeEach(async () => {
    const account = await openTestAccount();
    await storeSleep(account, nightsEnding(TODAY, 7, { weekday }));
    await storeMeals(account, times);
    pages = await loadAllPages(account);
  });

  test("hold every meal once, latest day first", () => {
    const oldestFirst = pages.flatMap((page) => page.days).reverse();
    expect(oldestFirst.flatMap((day) => day.meals).map((meal) => meal.takenAt)).toEqual(times);
  });

  test("never split a waking day", () => {
    const dates = pages.flatMap((page) => page.days).map((day) => day.date);
    expect(pages).toHaveLength(4);
    expect(dates).toEqual([...new Set(dates)]);
  });
});

async function editImportedMeal(changes) {
  const account = await openTestAccount();
  await importFiles(account, [await lunchPhoto()]);
  const readMeal = () => account.database.first("SELECT * FROM meals");
  await saveMeal(account, { ...(await readMeal()), label: "", note: "", ...changes });
  return readMeal();
}

test("a new note leaves a meal's time the photo's", async () => {
  expect((await editImportedMeal({ note: "Soup" })).timeSource).toBe("exif");
});

test("a changed time is manual", async () => {
  const meal = await editImportedMeal({ takenAt: "2027-03-16T13:00:00+00:00" });
  expect(meal.timeSource).toBe("manual");
});

test("an edited meal keeps its photo", async () => {
  const meal = await editImportedMeal({ label: "Brunch" });
  expect(meal).toMatchObject({ photoName: expect.any(String), photoHash: expect.any(String) });
});
