import Images from "lucide-react-native/icons/images";
import Button from "../../components/ui/Button";
import Page from "../../components/ui/Page";
import Pair from "../../components/ui/Pair";
import usePhotoPick from "../../hooks/usePhotoPick";
import MealDayList from "./MealDayList";

// Points that "Import photos" and its icon need to stay on one line.
const NARROWEST_BUTTON = 156;

export default function MealsTab({ navigation }) {
  const { pick, isPicking } = usePhotoPick();
  return (
    <Page kind="tab" title="Meals" subtitle="When you eat, from your photos" scrolls={false}>
      <MealDayList
        header={
          <Pair narrowest={NARROWEST_BUTTON}>
            <Button label="Import photos" icon={Images} busy={isPicking} onPress={pick} />
            <Button label="Add manually" kind="soft" onPress={() => navigation.navigate("Meal")} />
          </Pair>
        }
      />
    </Page>
  );
}
