import { useNavigation } from "@react-navigation/native";
import Plane from "lucide-react-native/icons/plane";
import Button from "../../components/ui/Button";
import ListRow from "../../components/ui/ListRow";
import Loaded from "../../components/ui/Loaded";
import Notice from "../../components/ui/Notice";
import Page from "../../components/ui/Page";
import RowGroup from "../../components/ui/RowGroup";
import SwitchRow from "../../components/ui/SwitchRow";
import { useDevice } from "../../context/DeviceContext";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatDate, formatLength } from "../../rules/format";
import { useDayQuery, useLeaveNightOutMutation, useMarkDayMutation } from "../../store/clock";
import DayKindSwitch from "./DayKindSwitch";
import { otherZoneText } from "./otherZoneText";

function NightControls({ date, night, leftOut }) {
  const navigation = useNavigation();
  const { timeZone } = usePresent();
  const [leaveOut, { originalArgs: asked, isError }] = useLeaveNightOutMutation();
  const otherZone = otherZoneText(night, timeZone);
  // A native switch springs back unless its value follows at once, before the write has landed.
  const isLeftOut = asked && !isError ? asked.leftOut : leftOut;
  return (
    <>
      {otherZone && (
        <Notice icon={Plane} title={otherZone}>
          Shown in the local time there. If you were jet-lagged, leave it out.
        </Notice>
      )}
      <RowGroup>
        <SwitchRow
          title="Leave out of my chronotype"
          detail="An alarm on a day off, unwell or travelling"
          value={isLeftOut}
          onChange={(value) => leaveOut({ date, leftOut: value })}
        />
      </RowGroup>
      <Button
        kind="soft"
        label={night.source === "manual" ? "Edit or delete" : "Correct the times"}
        onPress={() => navigation.navigate("Sleep", { session: night })}
      />
    </>
  );
}

function NapRows({ naps }) {
  const navigation = useNavigation();
  const { timeSpanText } = useTimeFormat();
  return (
    <RowGroup>
      {naps.map((nap) => (
        <ListRow
          key={nap.id}
          title="Nap"
          value={timeSpanText(nap)}
          detail={`${formatLength(nap.minutes)} · not counted`}
          onPress={() => navigation.navigate("Sleep", { session: nap })}
        />
      ))}
    </RowGroup>
  );
}

export default function NightSheet({ navigation, route }) {
  const { date } = route.params;
  const { health } = useDevice();
  const { timeSpanText } = useTimeFormat();
  const query = useDayQuery(date);
  const [markDay] = useMarkDayMutation();
  const night = query.data?.night;
  const source = night?.source === "manual" ? "entered by you" : `from ${health.name}`;

  return (
    <Page
      kind="sheet"
      title={formatDate(date, "long")}
      subtitle={query.data && (night ? `${timeSpanText(night)} · ${source}` : "No night recorded")}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Loaded query={query}>
        {(day) => (
          <>
            <DayKindSwitch
              isDayOff={day.isDayOff}
              onChange={(isDayOff) => markDay({ date, isDayOff })}
            />
            {night && <NightControls {...day} />}
            {day.naps.length > 0 && <NapRows naps={day.naps} />}
            <Button
              kind={night ? "plain" : "soft"}
              label={night ? "Add another sleep" : "Add this night"}
              onPress={() => navigation.navigate("Sleep", { date })}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
