import Button from "../../components/ui/Button";
import ListRow from "../../components/ui/ListRow";
import Loaded from "../../components/ui/Loaded";
import Page from "../../components/ui/Page";
import RowGroup from "../../components/ui/RowGroup";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { countOf, formatDateFrom, formatLength } from "../../rules/format";
import { joinNotes } from "../../rules/notes";
import { useNightsInfiniteQuery } from "../../store/clock";
import { otherZoneText } from "./otherZoneText";

function NightRow({ day: { date, isDayOff, leftOut, night, naps }, onPress }) {
  const { today, timeZone } = usePresent();
  const { timeSpanText } = useTimeFormat();
  const facts = [
    isDayOff ? "Day off" : "Workday",
    night && formatLength(night.minutes),
    naps.length > 0 && countOf(naps.length, "nap"),
    night && leftOut && "Left out",
    night && otherZoneText(night, timeZone),
  ];
  return (
    <ListRow
      title={formatDateFrom(today, date)}
      color={isDayOff ? "dayOff" : "ink"}
      value={night ? timeSpanText(night) : "No night"}
      detail={joinNotes(...facts)}
      onPress={onPress}
    />
  );
}

export default function NightsScreen({ navigation }) {
  const { today } = usePresent();
  const query = useNightsInfiniteQuery(today);
  return (
    <Page kind="stack" title="Your nights" subtitle="By the date you woke">
      <Loaded query={query}>
        {({ pages }) =>
          pages.map(({ days }) => (
            <RowGroup key={days[0].date}>
              {days.map((day) => (
                <NightRow
                  key={day.date}
                  day={day}
                  onPress={() => navigation.navigate("Night", { date: day.date })}
                />
              ))}
            </RowGroup>
          ))
        }
      </Loaded>
      {query.hasNextPage && (
        <Button
          kind="soft"
          label="Show earlier nights"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Page>
  );
}
