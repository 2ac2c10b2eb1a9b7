import Button from "../../components/ui/Button";
import Page from "../../components/ui/Page";
import MealDayList from "./MealDayList";

export default function MealsTab({ navigation }) {
  return (
    <Page kind="tab" title="Meals" subtitle="When you eat, from your photos" scrolls={false}>
      <MealDayList
        header={
          <Button label="Add manually" kind="soft" onPress={() => navigation.navigate("Meal")} />
        }
      />
    </Page>
  );
}
