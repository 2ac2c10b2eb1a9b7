import Pill from "../../../components/ui/Pill";
import PillRow from "../../../components/ui/PillRow";
import { offersGuess } from "../../../rules/importRows";

const allOf = (rows) => (rows.length === 2 ? "both" : `all ${rows.length}`);

/** Settles several of the rows that need the user in one tap. */
export default function AllAtOnce({ rows, edits }) {
  const guessed = rows.filter(offersGuess);
  const doubted = rows.filter((row) => row.doubt);
  if (guessed.length < 2 && doubted.length < 2) return null;
  return (
    <PillRow>
      {guessed.length > 1 && (
        <Pill
          label={`Use ${allOf(guessed)} guesses`}
          tone="solid"
          onPress={() => edits.acceptGuesses(guessed)}
        />
      )}
      {doubted.length > 1 && (
        <Pill
          label={`Keep ${allOf(doubted)} times`}
          tone="solid"
          onPress={() => edits.confirmTimes(doubted)}
        />
      )}
    </PillRow>
  );
}
