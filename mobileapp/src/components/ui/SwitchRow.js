import { Switch } from "react-native";
import useTheme from "../../hooks/useTheme";
import ListRow from "./ListRow";

export default function SwitchRow({ title, detail, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      detail={detail}
      control={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.quiet, true: colors.brand }}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}
