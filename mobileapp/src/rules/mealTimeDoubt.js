import { instantOf } from "./time";

const MOST_YEARS_BACK = 2;

/** Why a meal's time needs confirming, in words for the user, or null. */
export function doubtAbout(takenAt, now) {
  if (instantOf(takenAt) > instantOf(now)) return "In the future";
  const oldest = `${Number(now.slice(0, 4)) - MOST_YEARS_BACK}${now.slice(4)}`;
  return takenAt < oldest ? `More than ${MOST_YEARS_BACK} years ago` : null;
}
