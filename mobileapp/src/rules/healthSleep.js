import { offsetsIn, timeOfRecord } from "./healthOffsets";
import { joinSleep, overlaps } from "./nights";
import { sum } from "./statistics";
import { instantOf, timeAtOffset } from "./time";

/** The share of a stay in bed that a sleep covers, from 0 to 1. */
function shareOf(stay, sleep) {
  const [from, to] = [instantOf(stay.start), instantOf(stay.end)];
  const overlap = Math.min(to, instantOf(sleep.end)) - Math.max(from, instantOf(sleep.start));
  return Math.max(overlap, 0) / (to - from);
}

/** Time in bed stands for the night when sleep covers under half of it: no watch, or a flat one. */
function joinPieces(pieces) {
  const asleep = joinSleep(pieces.filter((piece) => !piece.isInBed));
  const inBed = joinSleep(pieces.filter((piece) => piece.isInBed));
  const lacksSleep = (stay) => sum(asleep.map((sleep) => shareOf(stay, sleep))) < 0.5;
  return joinSleep([...asleep, ...inBed.filter(lacksSleep)]);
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
