import Plus from "lucide-react-native/icons/plus";
import IconButton from "../../components/ui/IconButton";
import Loaded from "../../components/ui/Loaded";
import MedicalNotice from "../../components/ui/MedicalNotice";
import Page from "../../components/ui/Page";
import { usePresent } from "../../context/PresentContext";
import { CLOCK_DAYS } from "../../rules/clockDays";
import { useClockQuery } from "../../store/clock";
import ChronotypeCard from "./ChronotypeCard";
import EatingCard from "./EatingCard";
import JetlagCard from "./JetlagCard";
import MeaningCard from "./MeaningCard";
import NightsCard from "./NightsCard";
import TooFewNightsCard from "./TooFewNightsCard";
import UsualSleepCards from "./UsualSleepCards";
import WorkingCard from "./WorkingCard";

function ClockCards({ chronotype, jetlagBefore, eating, hasWeeklyDaysOff, hasSleep }) {
  if (!chronotype.label) {
    return (
      <>
        <TooFewNightsCard counts={chronotype.nightCounts} hasWeeklyDaysOff={hasWeeklyDaysOff} />
        {hasSleep && <NightsCard days={chronotype.days} />}
      </>
    );
  }
  return (
    <>
      <ChronotypeCard chronotype={chronotype} eating={eating} />
      <MeaningCard chronotype={chronotype} />
      <UsualSleepCards chronotype={chronotype} />
      <JetlagCard chronotype={chronotype} before={jetlagBefore} />
      <NightsCard days={chronotype.days} />
      <WorkingCard chronotype={chronotype} />
      <EatingCard eating={eating} />
    </>
  );
}

export default function ClockTab({ navigation }) {
  const { thisHour } = usePresent();
  const query = useClockQuery(thisHour);
  return (
    <Page
      kind="tab"
      title="Your clock"
      subtitle={`Last ${CLOCK_DAYS} days`}
      action={
        <IconButton icon={Plus} label="Add sleep" onPress={() => navigation.navigate("Sleep")} />
      }
    >
      <Loaded query={query}>{(clock) => <ClockCards {...clock} />}</Loaded>
      <MedicalNotice />
    </Page>
  );
}
