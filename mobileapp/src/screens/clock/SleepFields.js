import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import Pair from "../../components/ui/Pair";
import PickerField from "../../components/ui/PickerField";
import Spread from "../../components/ui/Spread";
import Text from "../../components/ui/Text";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatDate, formatLength } from "../../rules/format";
import { SHORTEST_NIGHT_MINUTES, overlaps } from "../../rules/nights";
import { zoneNote } from "../../rules/notes";
import { dateOf, minutesBetween } from "../../rules/time";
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

export default function SleepFields({ form: { entry, session, otherNight, edit, editTime } }) {
  const { timeZone } = usePresent();
  return (
    <>
      <SessionSummary session={session} />
      <PickerField
        label="Date you woke"
        mode="date"
        value={entry.date}
        onChange={(date) => edit({ date })}
      />
      <Pair>
        <PickerField
          label="Fell asleep"
          mode="time"
          value={entry.bedtime}
          hint={zoneNote(session.start, timeZone)}
          onChange={(bedtime) => editTime({ bedtime })}
        />
        <PickerField
          label="Woke up"
          mode="time"
          value={entry.wake}
          hint={zoneNote(session.end, timeZone)}
          onChange={(wake) => editTime({ wake })}
        />
      </Pair>
      <Text variant="caption" color="quiet">
        Enter a broken night as one, from first falling asleep to last waking.
      </Text>
      <DayKindSwitch isDayOff={entry.isDayOff} onChange={(isDayOff) => edit({ isDayOff })} />
      {otherNight && <OtherNightNotice night={otherNight} session={session} />}
    </>
  );
}
