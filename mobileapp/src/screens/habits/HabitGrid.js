import { View } from "react-native";
import { Calendar } from "react-native-calendars";
import Card from "../../components/ui/Card";
import Text from "../../components/ui/Text";
import useCheckOff from "../../hooks/useCheckOff";
import useStyles from "../../hooks/useStyles";
import { countOf } from "../../rules/format";
import { DAYS_TO_CATCH_UP, GRID_WEEKS } from "../../rules/habits";
import { WEEK_FROM_MONDAY, shortWeekday } from "../../rules/weekdays";
import GridDay from "./GridDay";

// With no margin, a month's weeks outside the grid draw nothing and take no room.
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

function MonthName({ month }) {
  const styles = useStyles(stylesFor);
  return (
    <Text aria-hidden variant="overline" color="soft" style={styles.month}>
      {month.toString("MMMM")}
    </Text>
  );
}

export default function HabitGrid({ habit }) {
  const styles = useStyles(stylesFor);
  const checkOff = useCheckOff();
  const daysByDate = Object.fromEntries(habit.grid.map((day) => [day.date, day]));
  // The latest month comes first, because it holds the days that can be checked.
  const months = [...new Set(habit.grid.map((day) => day.date.slice(0, 7)))].reverse();
  const checkedCount = habit.grid.filter((day) => day.isChecked).length;

  const toggle = ({ dateString: date }) =>
    checkOff({ habitId: habit.id, date, isChecked: !daysByDate[date].isChecked });

  return (
    <Card
      title={`Last ${GRID_WEEKS} weeks`}
      aside={<Text color="soft">{countOf(checkedCount, "day")} done</Text>}
      style={styles.card}
    >
      {!habit.archived && (
        <Text variant="caption" color="quiet">
          You can check today and the {DAYS_TO_CATCH_UP} days before.
        </Text>
      )}
      <View style={styles.grid}>
        <View aria-hidden style={styles.weekdays}>
          {WEEK_FROM_MONDAY.map((weekday) => (
            <Text key={weekday} variant="axis" color="quiet" centred style={styles.weekday}>
              {shortWeekday(weekday)}
            </Text>
          ))}
        </View>
        {months.map((month) => (
          <Calendar
            key={month}
            current={`${month}-01`}
            firstDay={WEEK_FROM_MONDAY[0]}
            hideExtraDays
            disableMonthChange
            customHeader={MonthName}
            dayComponent={GridDay}
            markedDates={daysByDate}
            onDayPress={toggle}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        ))}
      </View>
    </Card>
  );
}

const stylesFor = ({ space, size }) => ({
  // On the narrowest phones the card spreads into the gutter, to keep each day wide enough to tap.
  card: { width: "100%", minWidth: 7 * size.touch + space.tiny, alignSelf: "center" },
  grid: { width: "100%", minWidth: 7 * size.touch, alignSelf: "center" },
  weekdays: { flexDirection: "row" },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  month: { paddingTop: space.small, paddingBottom: 2, paddingHorizontal: space.tiny },
});
