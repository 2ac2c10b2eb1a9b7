import { analyseChronotype } from "../../src/rules/chronotype";
import { nightsEnding } from "./nights";
import { TODAY } from "./testDevice";

/** Four weeks up to today. Both kinds of time are [bedtime, wake]. */
export const fourWeeks = (weekday, weekend) => nightsEnding(TODAY, 28, { weekday, weekend });

export const analyse = (sleep, settings) =>
  analyseChronotype({ sleep, daysOff: [0, 6], dayMarks: [], ...settings }, TODAY);
