/** A time in March 2027, the month of the test clock: march(17, "23:00"). */
export const march = (day, clock, offset = "+00:00") =>
  `2027-03-${String(day).padStart(2, "0")}T${clock}:00${offset}`;
