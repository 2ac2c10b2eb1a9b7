import { minutesIntoDay } from "./wakingDay";

// Hours since the waking day's start, so a night worker's first meal is breakfast too.
const LABELS_BY_HOURS = [
  { label: "Breakfast", under: 7 },
  { label: "Lunch", under: 12 },
  { label: "Dinner", under: 20 },
  { label: "Snack", under: 24 },
];

export const USUAL_LABELS = LABELS_BY_HOURS.map(({ label }) => label);

export function suggestLabel(takenAt, dayStart) {
  const hours = minutesIntoDay(takenAt, dayStart) / 60;
  return LABELS_BY_HOURS.find(({ under }) => hours < under).label;
}
