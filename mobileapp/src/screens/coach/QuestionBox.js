import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { Keyboard, TextInput, View } from "react-native";
import { fieldBox } from "../../components/ui/Field";
import Glyph from "../../components/ui/Glyph";
import ProblemText from "../../components/ui/ProblemText";
import Spread from "../../components/ui/Spread";
import Text from "../../components/ui/Text";
import TouchTarget from "../../components/ui/TouchTarget";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";

// Not the input's maxLength, which would cut the end off a pasted text without a word.
const MOST_CHARACTERS = 1000;
const COUNT_SHOWN_FROM = 900;

export default function QuestionBox({ canType, canAsk, onAsk }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const [draft, setDraft] = useState("");
  const question = draft.trim();
  const isTooLong = question.length > MOST_CHARACTERS;

  async function send() {
    Keyboard.dismiss();
    if (await onAsk(question)) setDraft("");
  }

  return (
    <>
      <View style={styles.row}>
        <TextInput
          aria-label="Your question"
          placeholder="Ask about your rhythm"
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={2}
          multiline
          editable={canType}
          value={draft}
          onChangeText={setDraft}
          style={[styles.input, !canType && styles.locked, isTooLong && styles.wrong]}
        />
        <TouchTarget
          aria-label="Send"
          disabled={!canAsk || question === "" || isTooLong}
          onPress={send}
          style={styles.send}
        >
          <Glyph shape={ArrowUp} color="onBrand" />
        </TouchTarget>
      </View>
      {question.length >= COUNT_SHOWN_FROM && (
        <Spread>
          <Text variant="caption" color="quiet">
            {question.length} of {MOST_CHARACTERS} characters
          </Text>
          {isTooLong && <ProblemText variant="captionStrong">Too long to send</ProblemText>}
        </Spread>
      )}
    </>
  );
}

const stylesFor = (theme) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: theme.space.medium },
  input: {
    ...fieldBox(theme),
    ...theme.type.body,
    flex: 1,
    maxHeight: 114,
    color: theme.colors.ink,
  },
  locked: { backgroundColor: theme.colors.sunken },
  wrong: { borderColor: theme.colors.error },
  send: {
    width: theme.size.button,
    height: theme.size.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.brand,
  },
});
