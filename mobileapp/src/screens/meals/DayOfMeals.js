import { memo } from "react";
import { View } from "react-native";
import RowGroup from "../../components/ui/RowGroup";
import Spread from "../../components/ui/Spread";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";
import useTimeFormat from "../../hooks/useTimeFormat";
import { addDays } from "../../rules/dates";
import { formatDateFrom } from "../../rules/format";
import ListedMeal from "./ListedMeal";

function headingOf(date, today) {
  if (date === today) return "Today";
  return date === addDays(today, -1) ? "Yesterday" : formatDateFrom(today, date);
}

/** One waking day, with its latest meal on top. */
function DayOfMeals({ date, meals, today }) {
  const styles = useStyles(stylesFor);
  const { timeSpanText } = useTimeFormat();
  return (
    <View style={styles.day}>
      <Spread>
        <Text role="heading" variant="subheading">
          {headingOf(date, today)}
        </Text>
        {meals.length > 1 && (
          <Text variant="caption" color="quiet">
            {timeSpanText({ start: meals[0].takenAt, end: meals.at(-1).takenAt })}
          </Text>
        )}
      </Spread>
      <RowGroup>
        {meals.map((meal) => <ListedMeal key={meal.id} meal={meal} wakingDate={date} />).reverse()}
      </RowGroup>
    </View>
  );
}

export default memo(DayOfMeals);

const stylesFor = ({ space }) => ({
  day: { gap: space.medium, paddingTop: space.medium },
});
