import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import Pair from "../../components/ui/Pair";
import PickerField from "../../components/ui/PickerField";
import Spread from "../../components/ui/Spread";
import Text from "../../components/ui/Text";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatDate, formatLength, formatOffset } from "../../rules/format";
import { SHORTEST_NIGHT_MINUTES, overlaps } from "../../rules/nights";
import { dateOf, minutesBetween, offsetOf } from "../../rules/time";
import { isFromAnotherZone } from "../../rules/timeZone";
import DayKindSwitch from "./DayKindSwitch";

function SessionSummary({ session: { start, end } }) {
  const [from, to] = [start, end].map((time) => formatDate(dateOf(time), "weekday"));
  const minutes = minutesBetween(start, end);
  const isNap = minutes < SHORTEST_NIGHT_MINUTES;
  return (
    <Card hero>
      <Spread>
        <Text variant="title" color="onHero" aria-label={from === to ? to : `${from} to ${to}`}>
          {from === to ? to : `${from} → ${to}`}
        </Text>
        <Text variant="strong" color="onHeroSoft">
          {formatLength(minutes)}
          {isNap && ", a nap"}
        </Text>
      </Spread>
    </Card>
  );
}

/** Says what saving will do to the night that the date already has. */
function OtherNightNotice({ night, session }) {
  const { timeSpanText } = useTimeFormat();
  const isReplaced = night.source === "health" && overlaps(night, session);
  return (
    <Notice>
      {isReplaced
        ? `Your times replace the recorded night, ${timeSpanText(night)}. Delete them to get it back.`
        : `This date already has a night, ${timeSpanText(night)}. The longest sleep of a date counts as its night.`}
    </Notice>
  );
}

export default function SleepFields({ form: { entry, session, otherNight, edit } }) {
  const { timeZone } = usePresent();
  const zoneHint = (time) =>
    isFromAnotherZone(time, timeZone) && `Local time, ${formatOffset(offsetOf(time))}`;
  return (
    <>
      <SessionSummary session={session} />
      <PickerField
        label="Date you woke"
        mode="date"
        value={entry.date}
        onChange={(date) => edit({ date })}
      />
      <DayKindSwitch isDayOff={entry.isDayOff} onChange={(isDayOff) => edit({ isDayOff })} />
      <Pair>
        <PickerField
          label="Fell asleep"
          mode="time"
          value={entry.bedtime}
          hint={zoneHint(session.start)}
          onChange={(bedtime) => edit({ bedtime, wake: entry.wake })}
        />
        <PickerField
          label="Woke up"
          mode="time"
          value={entry.wake}
          hint={zoneHint(session.end)}
          onChange={(wake) => edit({ bedtime: entry.bedtime, wake })}
        />
      </Pair>
      <Text variant="caption" color="quiet">
        Enter a broken night as one, from first falling asleep to last waking.
      </Text>
      {otherNight && <OtherNightNotice night={otherNight} session={session} />}
    </>
  );
}
