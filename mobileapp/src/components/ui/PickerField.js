import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { usePresent } from "../../context/PresentContext";
import usePicker from "../../hooks/usePicker";
import useStyles from "../../hooks/useStyles";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatDateFrom } from "../../rules/format";
import Field, { fieldBox } from "./Field";
import Glyph from "./Glyph";
import TouchTarget from "./TouchTarget";
import Text from "./Text";

/** A field that opens the phone's picker. See usePicker for `mode` and `value`. */
export default function PickerField({ label, mode, value, onChange, ...fieldProps }) {
  const styles = useStyles(stylesFor);
  const pick = usePicker();
  const { today } = usePresent();
  const { clockText } = useTimeFormat();
  const text = mode === "date" ? formatDateFrom(today, value) : clockText(value);

  async function open() {
    const picked = await pick({ title: label, mode, value });
    if (picked !== null) onChange(picked);
  }

  return (
    <Field label={label} {...fieldProps}>
      <TouchTarget aria-label={`${label}: ${text}`} onPress={open} style={styles.box}>
        <Text style={styles.value}>{text}</Text>
        <Glyph shape={mode === "date" ? Calendar : Clock} color="quiet" size={18} />
      </TouchTarget>
    </Field>
  );
}

const stylesFor = (theme) => ({
  box: { ...fieldBox(theme), flexDirection: "row", alignItems: "center", gap: theme.space.small },
  value: { flexGrow: 1, flexShrink: 1 },
});
