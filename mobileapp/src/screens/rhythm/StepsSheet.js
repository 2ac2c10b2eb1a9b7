import Trash from "lucide-react-native/icons/trash";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import { useDevice } from "../../context/DeviceContext";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { MOST_STEPS_AN_HOUR, formatCount, readStepCount } from "../../rules/amounts";
import { HOUR_MS, clockOf, dateOf, instantOf } from "../../rules/time";
import { timeInZone } from "../../rules/timeZone";
import { calendarDateOf } from "../../rules/wakingDay";
import { useDeleteStepHourMutation, useSaveStepHourMutation } from "../../store/steps";
import AmountPage from "./AmountPage";
import useAmountForm from "./useAmountForm";

const TITLES = { manual: "Edit steps", health: "Correct steps" };

const onTheHour = (clock) => Math.floor(clock / 60) * 60;

/**
 * Takes `{ bucket }` to edit or correct it, `{ day: { date, start } }` to add to that waking day,
 * or nothing.
 */
export default function StepsSheet({ route }) {
  const { bucket: original, day } = route.params ?? {};
  const { health } = useDevice();
  const { thisHour, timeZone } = usePresent();
  const { clockSpanText } = useTimeFormat();
  const [saveStepHour] = useSaveStepHourMutation();
  const [deleteStepHour] = useDeleteStepHourMutation();

  const hourStart = original?.hourStart ?? timeInZone(instantOf(thisHour) - HOUR_MS, timeZone);
  const dateInDay = (clock) => day && calendarDateOf(day.date, clock, day.start);
  const form = useAmountForm({
    noun: "Steps",
    initial: {
      text: original ? String(original.count) : "",
      date: dateInDay(clockOf(hourStart)) ?? dateOf(hourStart),
      clock: clockOf(hourStart),
    },
    read: readStepCount,
    write: (count, wallTime) => saveStepHour({ original, wallTime, count }),
  });

  // A waking day spans two dates, so the date follows the hour unless the user chose another.
  function pickHour(picked) {
    const clock = onTheHour(picked);
    const isInDay = form.date === dateInDay(form.clock);
    form.edit({ clock, date: isInDay ? dateInDay(clock) : form.date });
  }

  const deletion = {
    title: "Delete these steps?",
    message: `If ${health.name} has a count for this hour, that comes back.`,
  };

  return (
    <AmountPage
      title={original ? TITLES[original.source] : "Add steps"}
      form={form}
      amountField={{ label: "Steps in the hour", inputMode: "numeric" }}
      rangeText={`Enter a whole number from 0 to ${formatCount(MOST_STEPS_AN_HOUR)}.`}
      timeField={{ label: "Hour", onChange: pickHour }}
    >
      <Notice>
        For {clockSpanText({ from: form.clock, to: form.clock + 60 })}. Your count takes the place
        of any from {health.name}.
      </Notice>
      {original?.source === "manual" && (
        <Button
          kind="danger"
          icon={Trash}
          label="Delete steps"
          onPress={() => form.remove(deletion, () => deleteStepHour(original.id))}
        />
      )}
    </AmountPage>
  );
}
