import { HOUR_MS, instantOf } from "../../src/rules/time";
import { timeInZone } from "../../src/rules/timeZone";
import { loadRhythms } from "../../src/services/rhythms";
import { loadScores } from "../../src/services/scores";
import { march } from "../support/march";
import { HEALTH_SOURCES, connectedPhone } from "../support/nativeHealth/phones";
import { walk, wholeDay } from "../support/nativeHealth/steps";

const WEEK = [10, 11, 12, 13, 14, 15, 16];

async function activityScore({ account }) {
  return (await loadScores(account, march(18, "12:00"))).current.activity.score;
}

async function lastTwoDays({ account }) {
  const { days } = await loadRhythms(account, march(18, "12:00"));
  return days.slice(-2).map((day) => day.steps);
}

describe.each(HEALTH_SOURCES)("$name", (health) => {
  test("steps from watch and phone are not added", async () => {
    const phone = await connectedPhone(health);
    const hourStart = march(17, "09:00");
    await phone.sync({ steps: [walk(hourStart, 1200), walk(hourStart, 1150, "phone")] });
    expect(await phone.steps()).toEqual([{ hourStart, count: 1200 }]);
  });

  test("an hour that has grown since the last sync is updated", async () => {
    const phone = await connectedPhone(health);
    const hourStart = march(18, "11:00");
    await phone.sync({ steps: [walk(hourStart, 300)] });
    await phone.sync({ steps: [walk(hourStart, 900)] });
    expect(await phone.steps()).toEqual([{ hourStart, count: 900 }]);
  });

  test("a 25-hour day keeps all its hours", async () => {
    const phone = await connectedPhone(health, { now: "2026-10-26T12:00:00+00:00" });
    const midnight = instantOf("2026-10-25T00:00:00+01:00");
    const hours = Array.from({ length: 25 }, (_, hour) =>
      timeInZone(midnight + hour * HOUR_MS, "Europe/London"),
    );
    await phone.sync({ steps: hours.map((hour) => walk(hour, 100)) });
    expect(await phone.steps()).toEqual(hours.map((hourStart) => ({ hourStart, count: 100 })));
  });

  test("the same walk every day scores 100", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ steps: WEEK.map((day) => walk(march(day, "09:00"), 3000)) });
    expect(await activityScore(phone)).toBe(100);
  });

  test("day-long records give no activity score", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ steps: [8, 9, ...WEEK, 17].map(wholeDay) });
    expect(await activityScore(phone)).toBeNull();
  });

  test("a day-long record keeps its total", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ steps: [wholeDay(17)] });
    expect(await phone.steps()).toEqual([{ hourStart: march(17, "12:00"), count: 7250 }]);
  });

  test("one record from morning to night is that day's total", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({
      steps: [{ start: march(17, "07:05"), end: march(17, "22:10"), value: 7250 }],
    });
    expect(await lastTwoDays(phone)).toMatchObject([null, { total: 7250, hasTiming: false }]);
  });

  test("a long record over midnight gives each day its share, and both keep their timing", async () => {
    const phone = await connectedPhone(health);
    const overnight = { start: march(16, "19:00"), end: march(17, "08:00"), value: 13 * 40 };
    await phone.sync({
      steps: [walk(march(16, "10:00"), 3000), overnight, walk(march(17, "10:00"), 3000)],
    });
    expect(await lastTwoDays(phone)).toMatchObject([
      { total: 3000 + 9 * 40, hasTiming: true },
      { total: 3000 + 4 * 40, hasTiming: true },
    ]);
  });

  test("after months away, every month's steps arrive", async () => {
    const phone = await connectedPhone(health, { now: "2026-11-01T12:00:00+00:00" });
    await phone.sync({});
    const hours = ["2026-11-05T09:00:00+00:00", "2027-01-05T09:00:00+00:00", march(5, "09:00")];
    phone.setClock({ now: march(18, "12:00") });
    await phone.sync({ steps: hours.map((hourStart) => walk(hourStart, 900)) });
    expect(await phone.steps()).toEqual(hours.map((hourStart) => ({ hourStart, count: 900 })));
  });

  test("a week in Tokyo first synced in London keeps its Tokyo times", async () => {
    const phone = await connectedPhone(health);
    const tokyo = (day, clock) => march(day, clock, "+09:00");
    const nights = WEEK.map((day) => ({ start: tokyo(day, "00:30"), end: tokyo(day, "07:00") }));
    const timeZone = "Asia/Tokyo";
    await phone.sync({
      sleep: nights.map((night) => ({ id: night.end, timeZone, ...night })),
      steps: WEEK.map((day) => walk(tokyo(day, "08:00"), 900)),
      weight: [{ id: "weight", start: tokyo(12, "07:10"), value: 70, timeZone }],
    });

    expect(await phone.sleep()).toEqual(nights);
    expect(await phone.steps()).toEqual(
      WEEK.map((day) => ({ hourStart: tokyo(day, "08:00"), count: 900 })),
    );
    expect(await phone.weights()).toEqual([{ at: tokyo(12, "07:10"), kg: 70 }]);
  });

  test("steps synced in Tokyo keep their times when synced again in London", async () => {
    const phone = await connectedPhone(health, { timeZone: "Asia/Tokyo" });
    const hourStart = march(18, "08:00", "+09:00");
    await phone.sync({ steps: [walk(hourStart, 900)] });
    phone.setClock({ timeZone: "Europe/London" });
    await phone.sync({ steps: [walk(hourStart, 900)] });
    expect(await phone.steps()).toEqual([{ hourStart, count: 900 }]);
  });

  test("a night abroad says nothing about steps days later", async () => {
    const phone = await connectedPhone(health);
    const night = { start: march(10, "00:30", "+09:00"), end: march(10, "07:00", "+09:00") };
    const hourStart = march(14, "09:00");
    await phone.sync({
      sleep: [{ id: "night", timeZone: "Asia/Tokyo", ...night }],
      steps: [walk(hourStart, 900)],
    });
    expect(await phone.steps()).toEqual([{ hourStart, count: 900 }]);
  });
});
