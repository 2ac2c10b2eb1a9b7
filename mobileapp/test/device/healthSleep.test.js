import { march } from "../support/march";
import { HEALTH_SOURCES, connectedPhone } from "../support/nativeHealth/phones";
import { storeSleep } from "../support/nights";

const timesOf = (day, offset) => ({
  start: march(day - 1, "23:00", offset),
  end: march(day, "07:00", offset),
});
const recorded = (day) => ({ id: `night-${day}`, ...timesOf(day) });
const inBedOnly = (day) => ({ ...recorded(day), stages: [{ stage: "inBed", ...timesOf(day) }] });
const stage = (name, start, end) => ({ stage: name, start, end });

const STAGES = [
  stage("light", march(15, "23:00"), march(15, "23:40")),
  stage("deep", march(15, "23:40"), march(16, "03:00")),
  stage("awake", march(16, "03:00"), march(16, "03:20")),
  stage("rem", march(16, "03:20"), march(16, "07:00")),
];

describe.each(HEALTH_SOURCES)("$name", (health) => {
  test("overlapping stages and time in bed make one night", async () => {
    const phone = await connectedPhone(health);
    const inBed = stage("inBed", march(15, "22:15"), march(16, "07:45"));
    const watch = { id: "watch", start: inBed.start, end: inBed.end, stages: [inBed, ...STAGES] };
    const ring = { id: "ring", start: march(15, "23:10"), end: march(16, "06:50") };
    await phone.sync({ sleep: [watch, ring] });
    expect(await phone.sleep()).toEqual([timesOf(16)]);
  });

  test("time in bed is the night where no sleep was recorded", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ sleep: [recorded(16), inBedOnly(17)] });
    expect(await phone.sleep()).toEqual([timesOf(16), timesOf(17)]);
  });

  test("a watch that went flat in the night does not cut the time in bed short", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ sleep: [inBedOnly(17)] });
    const watch = { id: "watch", start: march(16, "23:10"), end: march(17, "02:30") };
    await phone.sync({ sleep: [inBedOnly(17), watch] });
    expect(await phone.sleep()).toEqual([timesOf(17)]);
  });

  test("a night that grows past midnight under a new id is stored once", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ sleep: [{ ...timesOf(17), id: "so far", end: march(16, "23:40") }] });
    await phone.sync({ sleep: [recorded(17)] });
    expect(await phone.sleep()).toEqual([timesOf(17)]);
  });

  test("six ever-longer copies of a night make one", async () => {
    const phone = await connectedPhone(health);
    const copies = [];
    for (const hour of [2, 3, 4, 5, 6, 7]) {
      copies.push({ ...recorded(17), id: `copy-${hour}`, end: march(17, `0${hour}:00`) });
      await phone.sync({ sleep: copies });
    }
    expect(await phone.sleep()).toEqual([timesOf(17)]);
  });

  test("a later sync that starts in the middle of a stored night does not cut it short", async () => {
    const phone = await connectedPhone(health);
    const sleep = [{ ...recorded(16), stages: STAGES }, recorded(18)];
    await phone.sync({ sleep });
    // The 30 days now start at midnight on 16 March.
    phone.setClock({ now: "2027-04-15T12:00:00+01:00" });
    await phone.sync({ sleep });
    expect(await phone.sleep()).toEqual([timesOf(16), timesOf(18)]);
  });

  test("Monday's night arrives when the watch uploads it on Friday", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ sleep: [recorded(14)] });
    phone.setClock({ now: march(19, "12:00") });
    await phone.sync({ sleep: [recorded(14), recorded(15)] });
    expect(await phone.sleep()).toEqual([timesOf(14), timesOf(15)]);
  });

  test("a late night arrives though a later nap is stored", async () => {
    const phone = await connectedPhone(health);
    const nap = { id: "nap", start: march(18, "10:00"), end: march(18, "10:30") };
    await phone.sync({ sleep: [nap] });
    await phone.sync({ sleep: [recorded(15), nap] });
    expect(await phone.sleep()).toContainEqual(timesOf(15));
  });

  test("a night deleted at the source goes", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ sleep: [16, 17, 18].map(recorded) });
    await phone.sync({ sleep: [16, 18].map(recorded) });
    expect(await phone.sleep()).toEqual([timesOf(16), timesOf(18)]);
  });

  test("nights from before the store's earliest stay", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ sleep: [17, 18].map(recorded) });
    await phone.sync({ sleep: [recorded(18)] });
    expect(await phone.sleep()).toEqual([timesOf(17), timesOf(18)]);
  });

  test("a manual night is never touched", async () => {
    const phone = await connectedPhone(health);
    await storeSleep(phone.account, [timesOf(17)]);
    await phone.sync({ sleep: [recorded(16)] });
    expect(await phone.sleep()).toEqual([timesOf(16), timesOf(17)]);
  });

  test("a night with no zone of its own keeps its first offset after a flight", async () => {
    const phone = await connectedPhone(health, { timeZone: "Asia/Tokyo" });
    const sleep = [{ id: "night", ...timesOf(18, "+09:00") }];
    await phone.sync({ sleep });
    phone.setClock({ timeZone: "Europe/London" });
    await phone.sync({ sleep });
    expect(await phone.sleep()).toEqual([timesOf(18, "+09:00")]);
  });

  test("a night over a clock change has another offset at each end", async () => {
    const phone = await connectedPhone(health, { now: march(29, "12:00") });
    const times = { start: march(27, "23:00"), end: march(28, "08:00", "+01:00") };
    await phone.sync({ sleep: [{ id: "night", timeZone: "Europe/London", ...times }] });
    expect(await phone.sleep()).toEqual([times]);
  });
});
