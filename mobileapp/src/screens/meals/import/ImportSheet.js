import { useState } from "react";
import { View } from "react-native";
import Loaded from "../../../components/ui/Loaded";
import Page from "../../../components/ui/Page";
import { toastDone } from "../../../components/ui/Toasts";
import { usePresent } from "../../../context/PresentContext";
import useLeaveGuard from "../../../hooks/useLeaveGuard";
import useStyles from "../../../hooks/useStyles";
import { countOf } from "../../../rules/format";
import { datesIn, groupRows, mealLabelOf, repeatsOf } from "../../../rules/importRows";
import { useImportSurroundingsQuery } from "../../../store/photoImport";
import ImportFooter from "./ImportFooter";
import ImportGroups from "./ImportGroups";
import { leaveQuestion, resultWords } from "./importWords";
import useImport from "./useImport";

/** The preview of `{ photos }`, fresh from the picker. */
export default function ImportSheet({ route }) {
  const styles = useStyles(stylesFor);
  const { today } = usePresent();
  const { rows, edits, countBeingSaved, stopReading, save } = useImport(route.params.photos);
  const [hasFailed, setHasFailed] = useState(false);

  const groups = groupRows(rows);
  const { unread, open, waiting, ready, failed, skippedCount } = groups;
  const isReading = unread.length > 0;
  const isSaving = countBeingSaved > 0;
  const dates = isReading ? [] : datesIn(rows);
  const surroundings = useImportSurroundingsQuery({ today, dates });

  const unsavedCount = unread.length + open.length;
  const leave = useLeaveGuard(unsavedCount > 0, leaveQuestion(unsavedCount));

  async function saveReady() {
    const { dayStart } = surroundings.data;
    setHasFailed(false);
    const result = await save(
      ready.map((row) => ({
        ...row,
        label: mealLabelOf(row, dayStart),
        repeats: repeatsOf(row, rows),
      })),
    );
    if (!result) return;
    setHasFailed(result.hasFailed);
    if (result.added > 0 || !result.hasFailed) toastDone(...resultWords(result, skippedCount));
    if (!result.hasFailed && waiting.length + failed.length === 0) leave();
  }

  return (
    <Page
      kind="sheet"
      title="Import photos"
      subtitle={
        isReading
          ? `Reading ${rows.length - unread.length + 1} of ${rows.length}`
          : `${countOf(rows.length, "photo")} picked`
      }
      footer={
        surroundings.data && (
          <ImportFooter
            groups={groups}
            countBeingSaved={countBeingSaved}
            hasFailed={hasFailed}
            onCancel={stopReading}
            onSave={saveReady}
            onDone={leave}
          />
        )
      }
    >
      <View aria-hidden={isSaving} style={[styles.groups, isSaving && styles.locked]}>
        <Loaded query={surroundings}>
          {(data) => <ImportGroups rows={rows} groups={groups} edits={edits} {...data} />}
        </Loaded>
      </View>
    </Page>
  );
}

const stylesFor = ({ space }) => ({
  groups: { gap: space.medium },
  locked: { opacity: 0.6, pointerEvents: "none" },
});
