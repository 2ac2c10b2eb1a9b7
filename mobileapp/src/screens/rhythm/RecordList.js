import ListRow from "../../components/ui/ListRow";
import RowGroup from "../../components/ui/RowGroup";
import Text from "../../components/ui/Text";
import { formatDate } from "../../rules/format";

/** A rhythm's records, newest first. `rowsOf(day)` gives `{ key, value, facts, onPress }` in order. */
export default function RecordList({ days, laterDays, rowsOf, whenEmpty }) {
  const rows = [...days, ...laterDays].flatMap((day) =>
    rowsOf(day).map(({ key = day.date, facts, ...row }) => {
      const notYet = laterDays.includes(day) && "Not counted yet";
      const detail = [...facts, notYet].filter(Boolean).join(" · ") || null;
      return <ListRow key={key} title={formatDate(day.date, "short")} detail={detail} {...row} />;
    }),
  );

  if (rows.length === 0) return <Text color="soft">{whenEmpty}</Text>;
  return <RowGroup>{rows.reverse()}</RowGroup>;
}
