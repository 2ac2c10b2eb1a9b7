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

const TITLE = "Add sleep";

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
        onPress={() => saveThen(() => onGoOn(date))}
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
  const [openedOn] = useState(usePresent().today);
  const [savedDates, setSavedDates] = useState([]);
  const lastSaved = savedDates.at(-1);
  return (
    <SuggestedNight
      key={savedDates.length}
      latestDate={lastSaved ? addDays(lastSaved, -1) : openedOn}
      chosenDate={lastSaved ? null : date}
      onGoOn={(savedDate) => setSavedDates([...savedDates, savedDate])}
    />
  );
}
