import { offsetsIn, timeOfRecord } from "./healthOffsets";
import { joinSleep, overlaps } from "./nights";
import { sum } from "./statistics";
import { instantOf, minutesBetween, timeAtOffset } from "./time";

const lengthOf = ({ start, end }) => minutesBetween(start, end);

/** Time in bed stands in for sleep that is under half as long: no watch, or a flat one. */
function joinPieces(pieces) {
  const asleep = joinSleep(pieces.filter((piece) => !piece.isInBed));
  const sleepDuring = (stay) => asleep.filter((sleep) => overlaps(sleep, stay));
  const standIns = joinSleep(pieces.filter((piece) => piece.isInBed)).filter(
    (stay) => sum(sleepDuring(stay).map(lengthOf)) < lengthOf(stay) / 2,
  );
  const replaced = standIns.flatMap(sleepDuring);
  return [
    ...asleep.filter((sleep) => !replaced.includes(sleep)),
    ...joinSleep([...standIns, ...replaced]),
  ];
}

/** Makes sessions of a HealthSource's pieces. */
export function sessionsFromHealth(records, { stored, timeZone }) {
  const fallback = offsetsIn(timeZone);
  const pieces = records
    .map((piece) => ({
      ...piece,
      start: timeAtOffset(piece.start, 0),
      end: timeAtOffset(piece.end, 0),
    }))
    .filter(({ start, end }) => start < end);

  function withOffsets(session) {
    // The pieces are all in UTC here, so their times compare as text.
    const parts = pieces.filter(({ start, end }) => start < session.end && end > session.start);
    const ownZone = parts.find((part) => part.timeZone)?.timeZone;
    const before = stored.find((other) => other.source === "health" && overlaps(other, session));
    const timeOf = (edge, offsets) =>
      timeOfRecord(instantOf(session[edge]), {
        own: { timeZone: ownZone, offset: offsets.find(Number.isFinite) },
        storedTime: before?.[edge],
        fallback,
      });

    const startOffsets = parts.map((part) => part.startOffset);
    const endOffsets = parts.map((part) => part.endOffset).reverse();
    return {
      id: session.externalId,
      externalId: session.externalId,
      start: timeOf("start", startOffsets),
      end: timeOf("end", endOffsets),
    };
  }

  return joinPieces(pieces).map(withOffsets);
}
