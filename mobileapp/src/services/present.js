import { timeInZone } from "../rules/timeZone";

/** The present as a time with the offset of the phone's zone. */
export const presentTime = ({ clock }) => timeInZone(clock.now(), clock.timeZone());
