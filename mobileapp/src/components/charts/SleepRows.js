import { sleepAxis } from "../../rules/sleepAxis";
import DateRows, { asPercent } from "./DateRows";
import SleepBar from "./SleepBar";

/** The night and naps of each of `days`. `colorOf` and `shapeOf` style a day's SleepBar. */
export default function SleepRows({ days, summary, colorOf, shapeOf = () => "night" }) {
  const { ticks, placeOf } = sleepAxis(days);

  function placed(session) {
    const { at, width } = placeOf(session);
    return { position: "absolute", left: asPercent(at), width: asPercent(width) };
  }

  return (
    <DateRows days={days} ticks={ticks} summary={summary}>
      {(day) => (
        <>
          {day.night && (
            <SleepBar shape={shapeOf(day)} color={colorOf(day)} style={placed(day.night)} />
          )}
          {day.naps.map((nap) => (
            <SleepBar key={nap.id} shape="nap" style={placed(nap)} />
          ))}
        </>
      )}
    </DateRows>
  );
}
