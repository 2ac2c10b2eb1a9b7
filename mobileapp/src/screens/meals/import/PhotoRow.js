import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { View } from "react-native";
import IconButton from "../../../components/ui/IconButton";
import Text from "../../../components/ui/Text";
import { usePresent } from "../../../context/PresentContext";
import useStyles from "../../../hooks/useStyles";
import useTimeFormat from "../../../hooks/useTimeFormat";
import { joinNotes, zoneNote } from "../../../rules/notes";
import Photo from "../Photo";
import useMomentText from "../useMomentText";
import RowChoices from "./RowChoices";
import RowFrame, { ROW_PICTURE_SIZE } from "./RowFrame";
import { GUESS_OPENINGS, ORIGIN_NOTES } from "./importWords";

function PhotoRow({ row, edits, label, likelyDate, sameMealAt }) {
  const styles = useStyles(stylesFor);
  const { timeZone } = usePresent();
  const { timeText } = useTimeFormat();
  const momentText = useMomentText();

  function describeTime() {
    if (row.takenAt) {
      return joinNotes(ORIGIN_NOTES[row.origin], zoneNote(row.takenAt, timeZone));
    }
    if (!row.guess) return "When did you eat this?";
    const guess = `${GUESS_OPENINGS[row.guessOrigin]} ${momentText(row.guess)}`;
    return joinNotes(guess, zoneNote(row.guess, timeZone));
  }

  const title = row.takenAt ? momentText(row.takenAt) : "No time found";
  return (
    <RowFrame
      picture={<Photo uri={row.uri} size={ROW_PICTURE_SIZE} />}
      choices={<RowChoices row={row} edits={edits} label={label} likelyDate={likelyDate} />}
    >
      <View style={styles.line}>
        <View accessible style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="quiet">
            {describeTime()}
          </Text>
          {row.doubt && (
            <Text variant="captionStrong" color="amber">
              {row.doubt}
            </Text>
          )}
          {sameMealAt && (
            <Text variant="captionStrong" color="brand">
              Same meal as {timeText(sameMealAt)}?
            </Text>
          )}
        </View>
        <IconButton
          bare
          icon={X}
          label={`Drop photo: ${title}`}
          onPress={() => edits.drop([row])}
        />
      </View>
    </RowFrame>
  );
}

// Each photo that is read or saved draws the whole preview again.
export default memo(PhotoRow);

const stylesFor = ({ space }) => ({
  // The margin lines the cross itself up with the card's edge, not its larger target.
  line: { flexDirection: "row", alignItems: "flex-start", marginRight: -space.medium },
  words: { flex: 1 },
});
