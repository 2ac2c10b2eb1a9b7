import CalendarDays from "lucide-react-native/icons/calendar-days";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import UserX from "lucide-react-native/icons/user-x";
import { ActivityIndicator } from "react-native";
import ListRow from "../../components/ui/ListRow";
import MedicalNotice from "../../components/ui/MedicalNotice";
import Page from "../../components/ui/Page";
import RowGroup from "../../components/ui/RowGroup";
import Text from "../../components/ui/Text";
import { useDevice } from "../../context/DeviceContext";
import useTheme from "../../hooks/useTheme";
import { formatWeekdays } from "../../rules/weekdays";
import { useUserQuery } from "../../store/user";
import HealthAccessRow from "./HealthAccessRow";
import PrivacySummary from "./PrivacySummary";
import WeightUnitRow from "./WeightUnitRow";
import useAccountActions from "./useAccountActions";

export default function SettingsScreen({ navigation }) {
  const { about } = useDevice();
  const { colors } = useTheme();
  const { data: user } = useUserQuery();
  const { perform, running } = useAccountActions();

  const performs = (name) => ({
    onPress: () => perform(name),
    disabled: running !== null,
    "aria-busy": running === name,
    control: running === name ? <ActivityIndicator color={colors.brand} /> : undefined,
  });

  return (
    <Page kind="stack" title="Settings">
      <RowGroup>
        <ListRow icon={Mail} title="Signed in" detail={user.email} />
        <ListRow icon={LogOut} title="Sign out" {...performs("signOut")} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          title="Days off"
          value={user.daysOff.length > 0 ? formatWeekdays(user.daysOff) : "They vary"}
          onPress={() => navigation.navigate("DaysOff")}
        />
        <HealthAccessRow />
        <WeightUnitRow unit={user.weightUnit} />
      </RowGroup>
      <PrivacySummary />
      <RowGroup>
        <ListRow
          icon={Share}
          title="Export data"
          detail="One JSON file of every record. It holds no pictures."
          {...performs("exportData")}
        />
        <ListRow
          icon={Trash}
          color="error"
          title="Delete all data"
          detail="Removes it from this phone and keeps your account"
          {...performs("deleteData")}
        />
        <ListRow
          icon={UserX}
          color="error"
          title="Delete account"
          detail="Also removes your account from our server"
          {...performs("deleteAccount")}
        />
      </RowGroup>
      <MedicalNotice />
      <Text variant="caption" color="quiet" centred>
        Daykeel {about.version}
      </Text>
    </Page>
  );
}
