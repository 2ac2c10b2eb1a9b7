import { DAY_OFF_MEANING } from "../../components/DaysOffPicker";
import Segments from "../../components/ui/Segments";
import Text from "../../components/ui/Text";

const KINDS = [
  { label: "Workday", value: false },
  { label: "Day off", value: true },
];

export default function DayKindSwitch({ isDayOff, onChange }) {
  return (
    <>
      <Segments label="Kind of day" options={KINDS} value={isDayOff} onChange={onChange} />
      <Text variant="caption" color="quiet">
        {DAY_OFF_MEANING}
      </Text>
    </>
  );
}
