import Card from "../../components/ui/Card";
import Figure from "../../components/ui/Figure";
import Hairline from "../../components/ui/Hairline";
import Text from "../../components/ui/Text";
import useTimeFormat from "../../hooks/useTimeFormat";
import { CHRONOTYPE_BANDS } from "../../rules/chronotypeLabels";
import { clockGap } from "../../rules/clockMath";
import { formatLength } from "../../rules/format";

export default function WorkingCard({ chronotype }) {
  const { clockText, clockSpanText } = useTimeFormat();
  const { label, workdays, daysOff, weekMinutes, catchUpMinutes, correctedMidSleep } = chronotype;
  const isCorrected = catchUpMinutes > 0;
  // Taken between the rounded times, so that the sum on screen comes out exactly.
  const correction = clockGap(Math.round(correctedMidSleep), Math.round(daysOff.midSleep));

  return (
    <Card title="How this was worked out">
      <Text color="soft">
        Your clock shows on days off, in the middle of your sleep.{" "}
        {isCorrected
          ? "You sleep longer then, to catch up, so half of that extra sleep is taken off."
          : "You sleep no longer then than on workdays, so there is no catch-up to take off."}
      </Text>
      <Figure label="Sleep on days off" value={formatLength(daysOff.minutes)} />
      {isCorrected ? (
        <>
          <Figure label="Less your average night" value={formatLength(weekMinutes)} />
          <Figure
            label="Catch-up"
            value={formatLength(Math.round(daysOff.minutes) - Math.round(weekMinutes))}
          />
        </>
      ) : (
        <Figure label="Sleep on workdays" value={formatLength(workdays.minutes)} />
      )}
      <Hairline />
      <Figure label="Mid-sleep on days off" value={clockText(daysOff.midSleep)} />
      {isCorrected && <Figure label="Less half the catch-up" value={formatLength(correction)} />}
      <Figure label="Corrected mid-sleep" value={clockText(correctedMidSleep)} />
      <Hairline />
      <Text color="soft">
        That time falls in one of three bands. They go right round the clock, since some people
        sleep by day.
      </Text>
      {CHRONOTYPE_BANDS.map((band) => (
        <Figure
          key={band.label}
          label={band.label === label ? `${band.label} (you)` : band.label}
          value={clockSpanText(band)}
        />
      ))}
    </Card>
  );
}
