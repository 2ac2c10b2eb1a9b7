import { dayStartOn, scoreWindow } from "../rules/wakingDay";
import { readSleepAround } from "../storage/sleepSessions";

export async function loadDayStart({ database }, today) {
  return dayStartOn(await readSleepAround(database, scoreWindow(today)[0], today), today);
}
