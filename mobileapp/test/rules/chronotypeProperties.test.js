import {
  array,
  assert,
  constant,
  integer,
  property,
  record,
  shuffledSubarray,
  tuple,
} from "fast-check";
import { clockGap } from "../../src/rules/clockMath";
import { addDays } from "../../src/rules/dates";
import { MINUTE_MS, instantOf, offsetOf, timeAtOffset } from "../../src/rules/time";
import { analyse } from "../support/chronotype";
import { TODAY } from "../support/testDevice";

const SEEDED = { seed: 20270318, numRuns: 200 };

const later = (time, minutes) =>
  timeAtOffset(instantOf(time) + minutes * MINUTE_MS, offsetOf(time));

function sessionOf({ daysAgo, wake, length, source = "manual" }) {
  const end = later(`${addDays(TODAY, -daysAgo)}T00:00:00+01:00`, wake);
  return { start: later(end, -length), end, source };
}

test("the order of the records changes nothing", () => {
  // Whole hours, so that sessions of equal length on one date are common.
  const hours = (min, max) => integer({ min, max }).map((hour) => hour * 60);
  const anySession = record({
    daysAgo: integer({ min: -2, max: 32 }),
    wake: hours(0, 23),
    length: hours(1, 10),
    source: integer({ min: 0, max: 3 }).map((draw) => (draw === 0 ? "manual" : "health")),
  }).map(sessionOf);
  const twoOrders = array(anySession, { minLength: 30, maxLength: 80 }).chain((sleep) =>
    tuple(constant(sleep), shuffledSubarray(sleep, { minLength: sleep.length })),
  );

  assert(
    property(twoOrders, ([sleep, shuffled]) => {
      expect(analyse(shuffled)).toEqual(analyse(sleep));
    }),
    SEEDED,
  );
});

describe("moving every night by the same minutes", () => {
  // Nights end by 06:00 and move by under 18 hours, so each keeps its date and its kind of day.
  const anyNight = record({
    wake: integer({ min: 0, max: 360 }),
    length: integer({ min: 180, max: 600 }),
  });
  const anyFourWeeks = array(anyNight, { minLength: 28, maxLength: 28 });

  function forAnyMove(check) {
    const movedBy = (nights, minutes) =>
      analyse(
        nights.map(({ wake, length }, daysAgo) =>
          sessionOf({ daysAgo, length, wake: wake + minutes }),
        ),
      );
    assert(
      property(anyFourWeeks, integer({ min: 1, max: 1079 }), (nights, minutes) =>
        check(movedBy(nights, 0), movedBy(nights, minutes), minutes),
      ),
      SEEDED,
    );
  }

  test("moves mid-sleep by as much", () => {
    forAnyMove((before, after, minutes) => {
      expect(clockGap(before.correctedMidSleep + minutes, after.correctedMidSleep)).toBeCloseTo(0);
    });
  });

  test("leaves social jetlag alone", () => {
    forAnyMove((before, after) => {
      expect(after.jetlag.minutes).toBeCloseTo(before.jetlag.minutes);
    });
  });
});
