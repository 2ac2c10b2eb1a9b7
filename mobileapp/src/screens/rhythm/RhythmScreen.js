import Button from "../../components/ui/Button";
import Loaded from "../../components/ui/Loaded";
import Page from "../../components/ui/Page";
import Pair from "../../components/ui/Pair";
import { RHYTHM_LOOKS } from "../../constants/rhythms";
import { usePresent } from "../../context/PresentContext";
import { formatDate } from "../../rules/format";
import { useRhythmsQuery } from "../../store/scores";
import ActivityRhythm from "./ActivityRhythm";
import HrvRhythm from "./HrvRhythm";
import MealsRhythm from "./MealsRhythm";
import SleepRhythm from "./SleepRhythm";

// `sheets` maps each route that adds a record to its button's label. HRV comes only from a watch.
const PARTS = {
  sleep: { Body: SleepRhythm, sheets: { Sleep: "Add sleep" } },
  meals: { Body: MealsRhythm, sheets: { Meal: "Add meal", Weight: "Add weight" } },
  activity: { Body: ActivityRhythm, sheets: { Steps: "Add steps" } },
  hrv: { Body: HrvRhythm },
};

const spanOf = (days) =>
  [days[0], days.at(-1)].map(({ date }) => formatDate(date, "dayMonth")).join(" to ");

export default function RhythmScreen({ navigation, route }) {
  const { rhythm } = route.params;
  const { Body, sheets } = PARTS[rhythm];
  const { thisHour } = usePresent();
  const query = useRhythmsQuery(thisHour);

  const footer = sheets && (
    <Pair>
      {Object.entries(sheets).map(([sheet, label], index) => (
        <Button
          key={sheet}
          label={label}
          kind={index === 0 ? "solid" : "soft"}
          onPress={() => navigation.navigate(sheet)}
        />
      ))}
    </Pair>
  );

  return (
    <Page
      kind="stack"
      title={RHYTHM_LOOKS[rhythm].title}
      subtitle={query.data && spanOf(query.data.days)}
      footer={footer}
    >
      <Loaded query={query}>{(rhythms) => <Body {...rhythms} />}</Loaded>
    </Page>
  );
}
