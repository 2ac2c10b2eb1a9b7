import Images from "lucide-react-native/icons/images";
import Meter from "../../../components/ui/Meter";
import Notice from "../../../components/ui/Notice";
import Pill from "../../../components/ui/Pill";
import RowGroup from "../../../components/ui/RowGroup";
import { countOf } from "../../../rules/format";
import { MOST_PHOTOS, mealLabelOf, likelyDateOf, repeatsOf } from "../../../rules/importRows";
import { SAME_MEAL_MINUTES, findExtraShots } from "../../../rules/sameMeal";
import AllAtOnce from "./AllAtOnce";
import FailedRow from "./FailedRow";
import ImportGroup from "./ImportGroup";
import NothingToSave from "./NothingToSave";
import PhotoRow from "./PhotoRow";
import SkippedPhotos from "./SkippedPhotos";
import UnreadRow from "./UnreadRow";

const MOST_UNREAD_ROWS_DRAWN = 4;

export default function ImportGroups({ rows, groups, edits, dayStart, savedMeals }) {
  const { unread, open, waiting, ready, failed, duplicates, repeats } = groups;
  const extraShots = findExtraShots(ready, savedMeals);
  const extraRows = ready.filter((row) => extraShots.has(row.uri));

  const drawRow = (row) => (
    <PhotoRow
      key={row.uri}
      row={row}
      edits={edits}
      label={mealLabelOf(row, dayStart)}
      likelyDate={likelyDateOf(row, rows)}
      sameMealAt={extraShots.get(row.uri)}
    />
  );

  if (unread.length > 0) {
    return (
      <>
        <Meter label="Photos read" done={rows.length - unread.length} total={rows.length} />
        <RowGroup>
          {open.map(drawRow)}
          {unread.slice(0, MOST_UNREAD_ROWS_DRAWN).map((row) => (
            <UnreadRow key={row.uri} />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <>
      {open.length === 0 && (
        <NothingToSave hasSaved={groups.saved.length > 0} skippedCount={groups.skippedCount} />
      )}
      {rows.length === MOST_PHOTOS && (
        <Notice>
          An import takes up to {MOST_PHOTOS} photos. If you chose more, import the rest next.
        </Notice>
      )}
      <ImportGroup title="Needs you" color="amber" count={waiting.length}>
        <AllAtOnce rows={waiting} edits={edits} />
        <RowGroup>{waiting.map(drawRow)}</RowGroup>
      </ImportGroup>
      <ImportGroup title="Can't be imported" count={failed.length}>
        <RowGroup>
          {failed.map((row) => (
            <FailedRow key={row.uri} row={row} onDrop={() => edits.drop([row])} />
          ))}
        </RowGroup>
      </ImportGroup>
      <ImportGroup title="Ready" count={ready.length}>
        {extraShots.size > 0 && (
          <Notice
            icon={Images}
            action={
              <Pill
                label="Keep one photo a meal"
                tone="solid"
                onPress={() =>
                  edits.drop(extraRows.flatMap((row) => [row, ...repeatsOf(row, rows)]))
                }
              />
            }
          >
            Found {countOf(extraShots.size, "photo")} within {SAME_MEAL_MINUTES} minutes of another
            meal.
          </Notice>
        )}
        <RowGroup>{ready.map(drawRow)}</RowGroup>
      </ImportGroup>
      <SkippedPhotos title="Already in your meals" rows={duplicates} />
      <SkippedPhotos title="Twice in this pick" rows={repeats} />
    </>
  );
}
