import { useNavigation } from "@react-navigation/native";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Pair from "../../components/ui/Pair";
import Tally from "../../components/ui/Tally";
import Text from "../../components/ui/Text";
import { FEWEST_VALID_DAYS, RHYTHMS } from "../../rules/scores";
import { SCORE_DAYS } from "../../rules/wakingDay";

const COUNTED = {
  sleep: "Nights of sleep",
  meals: "Days with meals",
  activity: "Days with steps",
  hrv: "Nights with HRV",
};

export default function DaysNeededCard({ scores }) {
  const navigation = useNavigation();
  return (
    <Card title="Your days so far">
      {RHYTHMS.map((rhythm) => (
        <Tally
          key={rhythm}
          label={COUNTED[rhythm]}
          count={scores[rhythm].validDays}
          needed={FEWEST_VALID_DAYS}
        />
      ))}
      <Text variant="caption" color="quiet">
        Any of the {SCORE_DAYS} days up to yesterday will do, so you can fill them in now. Today
        counts from tomorrow, and so does last night.
      </Text>
      <Pair narrowest={110}>
        <Button label="Add sleep" onPress={() => navigation.navigate("Sleep")} />
        <Button label="Add meals" kind="soft" onPress={() => navigation.navigate("Meals")} />
      </Pair>
    </Card>
  );
}
