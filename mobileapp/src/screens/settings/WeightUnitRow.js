import { Picker } from "@react-native-picker/picker";
import Weight from "lucide-react-native/icons/weight";
import { Platform } from "react-native";
import ListRow from "../../components/ui/ListRow";
import WheelDialog from "../../components/ui/WheelDialog";
import { useAsk } from "../../context/DialogContext";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import { useUpdateUserMutation } from "../../store/user";

const TITLE = "Weight unit";
const UNITS = ["kg", "lb"];

function UnitPicker({ label, value, onChange }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(unit) => onChange(unit)}
      dropdownIconColor={colors.quiet}
      itemStyle={styles.item}
      style={styles.picker}
    >
      {UNITS.map((unit) => (
        <Picker.Item key={unit} label={unit} value={unit} />
      ))}
    </Picker>
  );
}

export default function WeightUnitRow({ unit }) {
  const ask = useAsk();
  const [updateUser] = useUpdateUserMutation();
  const change = (weightUnit) => updateUser({ weightUnit });

  async function openWheel() {
    const chosen = await ask(WheelDialog, {
      title: TITLE,
      Wheel: UnitPicker,
      mode: "unit",
      value: unit,
    });
    if (chosen) change(chosen);
  }

  // The picker is a drop-down on Android, and on iOS a wheel that is too tall for a row.
  if (Platform.OS === "ios") {
    return <ListRow icon={Weight} title={TITLE} value={unit} onPress={openWheel} />;
  }
  const dropDown = <UnitPicker label={TITLE} value={unit} onChange={change} />;
  return <ListRow icon={Weight} title={TITLE} control={dropDown} />;
}

const stylesFor = ({ colors, size }) => ({
  picker: {
    width: 104,
    minHeight: size.touch,
    borderWidth: 0,
    color: colors.soft,
    backgroundColor: colors.card,
  },
  item: { color: colors.ink },
});
