import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { RefreshControl } from "react-native";
import { useDispatch } from "react-redux";
import IconButton from "../../components/ui/IconButton";
import Loaded from "../../components/ui/Loaded";
import Page from "../../components/ui/Page";
import { usePresent } from "../../context/PresentContext";
import useTheme from "../../hooks/useTheme";
import { clockOf } from "../../rules/time";
import { useScoresQuery } from "../../store/scores";
import { startSync } from "../../store/sync";
import DaysNeededCard from "./DaysNeededCard";
import RhythmTiles from "./RhythmTiles";
import ScoreLineCard from "./ScoreLineCard";
import SyncBanner from "./SyncBanner";
import TodaysHabits from "./TodaysHabits";
import TotalCard from "./TotalCard";
import useLastSyncedText from "./useLastSyncedText";

function salutationAt(time) {
  const hour = clockOf(time) / 60;
  if (hour < 4 || hour >= 18) return "Good evening";
  return hour < 12 ? "Good morning" : "Good afternoon";
}

export default function HomeTab({ navigation }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { thisHour } = usePresent();
  const query = useScoresQuery(thisHour);
  const lastSynced = useLastSyncedText();
  const [isPulled, setIsPulled] = useState(false);

  async function syncOnPull() {
    setIsPulled(true);
    await dispatch(startSync());
    setIsPulled(false);
  }

  return (
    <Page
      kind="tab"
      title={salutationAt(thisHour)}
      subtitle={lastSynced}
      action={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={syncOnPull}
          tintColor={colors.brand}
          colors={[colors.brand]}
          progressBackgroundColor={colors.card}
        />
      }
    >
      <Loaded query={query}>
        {({ daily, current, weekChange, leastSteady }) => (
          <>
            <TotalCard total={current.total} weekChange={weekChange} leastSteady={leastSteady} />
            <RhythmTiles scores={current} />
            <SyncBanner />
            {current.total === null && <DaysNeededCard scores={current} />}
            {daily.some((day) => day.total !== null) && <ScoreLineCard daily={daily} />}
          </>
        )}
      </Loaded>
      <TodaysHabits />
    </Page>
  );
}
