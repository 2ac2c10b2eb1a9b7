import Field from "./ui/Field";
import RowGroup from "./ui/RowGroup";
import SwitchRow from "./ui/SwitchRow";
import WeekdayPicker from "./ui/WeekdayPicker";

export const DAY_OFF_MEANING =
  "A day off is a day you wake when you like. Sleep after a night shift is a workday.";

const WEEKEND = [0, 6];

/** The weekly days off. None at all means that they vary, and are marked date by date. */
export default function DaysOffPicker({ value, onChange }) {
  return (
    <>
      <Field label="Days off" hint={DAY_OFF_MEANING}>
        <WeekdayPicker value={value} onChange={onChange} />
      </Field>
      <RowGroup>
        <SwitchRow
          title="My days off vary"
          detail="Mark them one by one on the Clock tab"
          value={value.length === 0}
          onChange={(varies) => onChange(varies ? [] : WEEKEND)}
        />
      </RowGroup>
    </>
  );
}
