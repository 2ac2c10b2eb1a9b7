import CalendarDays from "lucide-react-native/icons/calendar-days";
import ListRow from "../../components/ui/ListRow";
import MessageCard from "../../components/ui/MessageCard";
import RowGroup from "../../components/ui/RowGroup";
import { formatDate } from "../../rules/format";
import { joinNotes } from "../../rules/notes";

/** A rhythm's records, newest first. `rowsOf(day)` gives `{ key, value, facts, onPress }` in order. */
export default function RecordList({ days, laterDays, rowsOf, whenEmpty }) {
  const rows = [...days, ...laterDays].flatMap((day) =>
    rowsOf(day).map(({ key = day.date, facts, ...row }) => {
      const notYet = laterDays.includes(day) && "Not counted yet";
      const detail = joinNotes(...facts, notYet);
      return <ListRow key={key} title={formatDate(day.date, "short")} detail={detail} {...row} />;
    }),
  );

  if (rows.length === 0)
    return <MessageCard icon={CalendarDays} title="Nothing on these dates" message={whenEmpty} />;
  return <RowGroup>{rows.reverse()}</RowGroup>;
}
