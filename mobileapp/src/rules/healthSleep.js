import { offsetsIn, timeOfRecord } from "./healthOffsets";
import { joinSleep, overlaps } from "./nights";
import { instantOf, timeAtOffset } from "./time";

/** A phone with no watch records only time in bed, which is used where no sleep was recorded. */
function joinPieces(pieces) {
  const asleep = joinSleep(pieces.filter((piece) => !piece.isInBed));
  const inBed = joinSleep(pieces.filter((piece) => piece.isInBed));
  return [...asleep, ...inBed.filter((stay) => !asleep.some((sleep) => overlaps(sleep, stay)))];
}

/** Makes sessions of a HealthSource's pieces, and keeps those that end from `from` on. */
export function sessionsFromHealth(records, { stored, from, timeZone }) {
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

  return joinPieces(pieces)
    .filter((session) => instantOf(session.end) >= from)
    .map(withOffsets);
}
