import { useState } from "react";
import Button from "../../components/ui/Button";
import Loaded from "../../components/ui/Loaded";
import Page from "../../components/ui/Page";
import ProblemText from "../../components/ui/ProblemText";
import { toastDone } from "../../components/ui/Toasts";
import { usePresent } from "../../context/PresentContext";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { addDays } from "../../rules/dates";
import { formatDate } from "../../rules/format";
import { useSuggestedNightQuery } from "../../store/clock";
import SleepFields from "./SleepFields";
import useSleepForm from "./useSleepForm";

const TITLE = "Add a night";

function NewNight({ suggestion, onGoOn }) {
  const form = useSleepForm({ suggestion });
  const leave = useLeaveGuard(form.hasEdits);
  const { date } = form.entry;

  async function saveThen(next) {
    if (!(await form.save())) return;
    toastDone(`Sleep saved for ${formatDate(date, "short")}`);
    next();
  }

  const footer = (
    <>
      <ProblemText>{form.problem}</ProblemText>
      <Button label="Save" disabled={!form.canSave} onPress={() => saveThen(leave)} />
      <Button
        kind="soft"
        label="Save and add the night before"
        disabled={!form.canSave}
        onPress={() => saveThen(() => onGoOn(addDays(date, -1)))}
      />
    </>
  );

  return (
    <Page kind="sheet" title={TITLE} footer={footer}>
      <SleepFields form={form} />
    </Page>
  );
}

function SuggestedNight({ latestDate, chosenDate, onGoOn }) {
  const query = useSuggestedNightQuery(latestDate, { refetchOnMountOrArgChange: true });
  if (query.data) {
    const suggestion = { ...query.data, date: chosenDate ?? query.data.date };
    return <NewNight suggestion={suggestion} onGoOn={onGoOn} />;
  }
  return (
    <Page kind="sheet" title={TITLE}>
      <Loaded query={query} />
    </Page>
  );
}

/** Opens on `date`, or on the latest date without a night, and can work back night by night. */
export default function AddSleep({ date }) {
  const { today } = usePresent();
  const [{ round, ...dates }, setNight] = useState({
    round: 1,
    latestDate: today,
    chosenDate: date,
  });
  const goOn = (latestDate) => setNight({ round: round + 1, latestDate });
  return <SuggestedNight key={round} {...dates} onGoOn={goOn} />;
}
