import { formatSteps } from "../rules/amounts";
import { formatDate } from "../rules/format";
import { hoursOverlap } from "../rules/stepDays";
import { dateOf, instantOf } from "../rules/time";
import { editedTime } from "../rules/timeZone";
import { scoreWindow, wakingDateOf } from "../rules/wakingDay";
import { readStepsAround, writeManualSteps } from "../storage/stepBuckets";
import Refusal from "./Refusal";
import { presentTime } from "./present";
import { loadScoreDate } from "./scores";
import { loadDayStart } from "./wakingDay";

const dateAndHourOf = (time) => time.slice(0, 13);

/** An hour that already has steps keeps its offset, so that a correction made at home hides it. */
function hourStartOf(wallTime, { original, stored, timeZone }) {
  const known = [original, ...stored].find(
    (bucket) => bucket && dateAndHourOf(bucket.hourStart) === dateAndHourOf(wallTime),
  );
  return known?.hourStart ?? editedTime(original?.hourStart, wallTime, timeZone);
}

/** Steps are listed from the score's first day on: an earlier hour could never be changed again. */
async function refuseUnlistedHour(account, hourStart) {
  const now = presentTime(account.device);
  if (instantOf(hourStart) > instantOf(now)) throw new Refusal("That hour has not begun yet.");

  const today = await loadScoreDate(account, now);
  const [firstDate] = scoreWindow(today);
  if (wakingDateOf(hourStart, await loadDayStart(account, today)) < firstDate) {
    const firstDay = formatDate(firstDate, "short");
    throw new Refusal(`That is too long ago. Steps count from when you woke on ${firstDay}.`);
  }
}

/** Saves the hour that starts at `wallTime`. `original` is the bucket being edited or corrected. */
export async function saveStepHour(account, { original, wallTime, count }) {
  const { database, device } = account;
  const id = original?.source === "manual" ? original.id : device.newId();
  const stored = await readStepsAround(database, dateOf(wallTime), dateOf(wallTime));
  const hourStart = hourStartOf(wallTime, { original, stored, timeZone: device.clock.timeZone() });
  await refuseUnlistedHour(account, hourStart);

  const other = stored.find(
    (bucket) =>
      bucket.source === "manual" && bucket.id !== id && hoursOverlap(bucket.hourStart, hourStart),
  );
  if (other) {
    throw new Refusal(`You already entered ${formatSteps(other.count)} for that hour.`);
  }
  await writeManualSteps(database, { id, hourStart, count });
}
