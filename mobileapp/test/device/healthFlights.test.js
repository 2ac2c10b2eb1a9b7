import { march } from "../support/march";
import { HEALTH_SOURCES, connectedPhone } from "../support/nativeHealth/phones";
import { walk, wholeDay } from "../support/nativeHealth/steps";

const india = (day, clock) => march(day, clock, "+05:30");

describe.each(HEALTH_SOURCES)("$name", (health) => {
  async function syncInLondonThenFly(steps, timeZone) {
    const phone = await connectedPhone(health);
    await phone.sync({ steps });
    phone.setClock({ timeZone });
    return phone;
  }

  test.each(["Asia/Kolkata", "Asia/Kathmandu"])(
    "past hours stay put after a flight to %s",
    async (timeZone) => {
      // The range starts inside the first of these hours, at the new zone's midnight.
      const hours = [march(15, "18:00"), march(17, "09:00"), march(18, "09:00")];
      const steps = hours.map((hourStart) => walk(hourStart, 4000));
      const phone = await syncInLondonThenFly(steps, timeZone);
      await phone.sync({ steps });
      expect(await phone.steps()).toEqual(hours.map((hourStart) => ({ hourStart, count: 4000 })));
    },
  );

  test("steps after landing in India are cut on India's hours", async () => {
    const before = walk(march(17, "09:00"), 4000);
    const phone = await syncInLondonThenFly([before], "Asia/Kolkata");
    await phone.sync({ steps: [before, walk(india(18, "15:00"), 800)] });
    expect(await phone.steps()).toEqual([
      { hourStart: before.start, count: 4000 },
      { hourStart: india(18, "15:00"), count: 800 },
    ]);
  });

  test("an hour that is uploaded late in India takes nothing from a stored one", async () => {
    const stored = walk(march(17, "09:00"), 4000);
    const phone = await syncInLondonThenFly([stored], "Asia/Kolkata");
    const steps = [walk(march(17, "08:00"), 800), stored];
    await phone.sync({ steps });
    await phone.sync({ steps });
    expect(await phone.steps()).toContainEqual({ hourStart: stored.start, count: 4000 });
  });

  test.each(["Asia/Tokyo", "America/Los_Angeles"])(
    "day-long totals stay put after a flight to %s",
    async (timeZone) => {
      const days = [14, 15, 16, 17, 18];
      const phone = await syncInLondonThenFly(days.map(wholeDay), timeZone);
      await phone.sync({ steps: days.map(wholeDay) });
      expect(await phone.steps()).toEqual(
        days.map((day) => ({ hourStart: march(day, "12:00"), count: 7250 })),
      );
    },
  );
});
