// An import has a row for each picked photo, in the order of the pick. Its `status` is:
// - "unread" at first;
// - "failed" (with its `problem`), "duplicate" (of a saved meal), "repeat" (of an earlier row) or
//   "open", once read;
// - "saved" or "dropped", once the user is done with it.
import { suggestLabel } from "./mealLabels";
import { doubtAbout } from "./mealTimeDoubt";
import { dateOf } from "./time";

export const MOST_PHOTOS = 50;

export const startRows = (photos) => photos.map((photo) => ({ ...photo, status: "unread" }));

export const isSamePhoto = (a, b) => a.hash === b.hash || (a.shot !== null && a.shot === b.shot);

export const repeatsOf = (row, rows) =>
  rows.filter((other) => other.status === "repeat" && isSamePhoto(row, other));

/** A repeat of photos that were all dropped takes their place. */
function reopenIfAlone(row, index, rows) {
  if (row.status !== "repeat") return row;
  const twins = rows.slice(0, index).filter((earlier) => isSamePhoto(row, earlier));
  return twins.every((twin) => twin.status === "dropped") ? { ...row, status: "open" } : row;
}

/** The reducer of the rows. Each change is a row's `uri` and its new fields. */
export const changeRows = (rows, changes) =>
  rows
    .map((row) => {
      const change = changes.find(({ uri }) => uri === row.uri);
      return change ? { ...row, ...change } : row;
    })
    .map(reopenIfAlone);

/** `origin` is "photo", "name", "edit" or "user". */
export const timeSet = ({ uri }, takenAt, origin, now) => ({
  uri,
  takenAt,
  origin,
  doubt: doubtAbout(takenAt, now),
});

export const guessAccepted = (row, now) => timeSet(row, row.guess, row.guessOrigin, now);

export const isTimeSettled = (row) => Boolean(row.takenAt) && !row.doubt;

export const offersGuess = (row) => !row.takenAt && Boolean(row.guess);

/** The label that the user chose, else the one that the row's time suggests. */
export const mealLabelOf = (row, dayStart) =>
  row.label ?? (row.takenAt && suggestLabel(row.takenAt, dayStart));

/** The rows by status. An open row is also `ready`, or else `waiting` for the user. */
export function groupRows(rows) {
  const withStatus = (status) => rows.filter((row) => row.status === status);
  const open = withStatus("open");
  const duplicates = withStatus("duplicate");
  const repeats = withStatus("repeat");
  return {
    unread: withStatus("unread"),
    open,
    waiting: open.filter((row) => !isTimeSettled(row)),
    ready: open.filter(isTimeSettled).sort((a, b) => (a.takenAt < b.takenAt ? 1 : -1)),
    saved: withStatus("saved"),
    failed: withStatus("failed"),
    duplicates,
    repeats,
    skippedCount: duplicates.length + repeats.length,
  };
}

export const datesIn = (rows) => [
  ...new Set(rows.filter((row) => row.takenAt).map((row) => dateOf(row.takenAt))),
];

/** The date of the row's time, guess or name, else that of the nearest dated photo in the pick, else null. */
export function likelyDateOf(row, rows) {
  const known = row.takenAt ?? row.guess;
  if (known) return dateOf(known);
  if (row.dateInName) return row.dateInName;
  const distanceTo = (other) => Math.abs(rows.indexOf(other) - rows.indexOf(row));
  const [nearest] = rows
    .filter((other) => other.takenAt)
    .sort((a, b) => distanceTo(a) - distanceTo(b));
  return nearest ? dateOf(nearest.takenAt) : null;
}
