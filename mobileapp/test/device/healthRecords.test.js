import { march } from "../support/march";
import { HEALTH_SOURCES, connectedPhone } from "../support/nativeHealth/phones";

const ONE_OF_EACH = {
  heartRate: [{ id: "pulse", start: march(17, "03:00"), value: 54 }],
  hrv: [{ id: "hrv", start: march(17, "03:00"), value: 48.5 }],
  sleep: [{ id: "night", start: march(16, "23:00"), end: march(17, "07:00") }],
  steps: [{ start: march(17, "09:00"), end: march(17, "09:20"), value: 1200 }],
  weight: [{ id: "weight", start: march(17, "07:10"), value: 72.5 }],
};

const countRows = async (phone) => ({
  heart: (await phone.heart()).length,
  sleep: (await phone.sleep()).length,
  steps: (await phone.steps()).length,
  weights: (await phone.weights()).length,
});

describe.each(HEALTH_SOURCES)("$name", (health) => {
  test("heart samples are stored with their measure", async () => {
    const phone = await connectedPhone(health);
    await phone.sync(ONE_OF_EACH);
    expect(await phone.heart()).toEqual([
      { kind: "hr", measure: "bpm", at: march(17, "03:00"), value: 54 },
      { kind: "hrv", measure: health.hrvMeasure, at: march(17, "03:00"), value: 48.5 },
    ]);
  });

  test("a second sync adds nothing", async () => {
    const phone = await connectedPhone(health);
    await phone.sync(ONE_OF_EACH);
    await phone.sync(ONE_OF_EACH);
    expect(await countRows(phone)).toEqual({ heart: 2, sleep: 1, steps: 1, weights: 1 });
  });

  test("an empty answer deletes nothing", async () => {
    const phone = await connectedPhone(health);
    await phone.sync(ONE_OF_EACH);
    await phone.sync({});
    expect(await countRows(phone)).toEqual({ heart: 2, sleep: 1, steps: 1, weights: 1 });
  });

  test("a sync with the phone's date set back deletes nothing later", async () => {
    const phone = await connectedPhone(health);
    await phone.sync(ONE_OF_EACH);
    phone.setClock({ now: march(6, "12:00") });
    const earlier = { start: march(5, "09:00"), end: march(5, "09:15"), value: 60 };
    const twoOfEach = Object.entries(ONE_OF_EACH).map(([type, [later]]) => [
      type,
      [{ id: `earlier ${type}`, ...earlier }, later],
    ]);
    await phone.sync(Object.fromEntries(twoOfEach));

    expect(await countRows(phone)).toMatchObject({ sleep: 2, steps: 2, weights: 2 });
    expect((await phone.heart()).filter(({ at }) => at === march(17, "03:00"))).toHaveLength(2);
  });

  test("one refused type stops no other", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ ...ONE_OF_EACH, refused: ["sleep"] });
    expect(await countRows(phone)).toEqual({ heart: 2, sleep: 0, steps: 1, weights: 1 });
  });

  test("a weight deleted and entered again at the source shows once", async () => {
    const phone = await connectedPhone(health);
    await phone.sync({ weight: [{ id: "mistyped", start: march(17, "07:10"), value: 27.5 }] });
    await phone.sync({ weight: [{ id: "again", start: march(17, "07:15"), value: 72.5 }] });
    expect(await phone.weights()).toEqual([{ at: march(17, "07:15"), kg: 72.5 }]);
  });

  test("a record from just before the range stays, though its date is in it", async () => {
    const phone = await connectedPhone(health);
    const weight = [march(16, "08:00", "+09:00"), march(16, "20:00", "+09:00")].map((start) => ({
      id: start,
      start,
      value: 70,
      timeZone: "Asia/Tokyo",
    }));
    await phone.sync({ weight });
    await phone.sync({ weight });
    expect(await phone.weights()).toHaveLength(2);
  });

  test("a heart sample deleted at the source goes", async () => {
    const phone = await connectedPhone(health);
    const glitch = { id: "glitch", start: march(17, "02:00"), value: 190 };
    await phone.sync({ hrv: [glitch, ...ONE_OF_EACH.hrv] });
    await phone.sync({ hrv: ONE_OF_EACH.hrv });
    expect(await phone.heart()).toMatchObject([{ value: 48.5 }]);
  });
});
