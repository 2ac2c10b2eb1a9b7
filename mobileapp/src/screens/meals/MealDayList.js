import Utensils from "lucide-react-native/icons/utensils";
import { FlatList } from "react-native";
import Loaded from "../../components/ui/Loaded";
import MessageCard from "../../components/ui/MessageCard";
import { usePresent } from "../../context/PresentContext";
import useStyles from "../../hooks/useStyles";
import { wakingDateOf } from "../../rules/wakingDay";
import { useMealPagesInfiniteQuery } from "../../store/meals";
import DayOfMeals from "./DayOfMeals";

const DAYS_ON_FIRST_SCREEN = 6;

export default function MealDayList({ header }) {
  const styles = useStyles(stylesFor);
  const { today, thisHour } = usePresent();
  const query = useMealPagesInfiniteQuery(today);
  const pages = query.data?.pages ?? [];
  const days = pages.flatMap((page) => page.days);

  return (
    <FlatList
      aria-label="Meals by day"
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => (
        <DayOfMeals {...item} today={wakingDateOf(thisHour, pages[0].dayStart)} />
      )}
      initialNumToRender={DAYS_ON_FIRST_SCREEN}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListFooterComponentStyle={styles.foot}
      ListFooterComponent={
        <Loaded query={query}>
          {() =>
            days.length === 0 && (
              <MessageCard
                icon={Utensils}
                title="No meals yet"
                message="Import photos of your meals and Daykeel reads when each was taken, or add one manually. Your photos never leave this phone."
              />
            )
          }
        </Loaded>
      }
    />
  );
}

const stylesFor = ({ space }) => ({
  list: { paddingHorizontal: space.gutter },
  foot: { paddingVertical: space.medium },
});
