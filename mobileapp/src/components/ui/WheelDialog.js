import { useState } from "react";
import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import Button from "./Button";
import Dialog from "./Dialog";

/** Holds the date or time wheel of a phone that has no picker dialog of its own. */
export default function WheelDialog({ title, Wheel, mode, value, onAnswer }) {
  const styles = useStyles(stylesFor);
  const [chosen, setChosen] = useState(value);
  return (
    <Dialog
      title={title}
      action={<Button label={`Set ${mode}`} onPress={() => onAnswer(chosen)} />}
      onDismiss={() => onAnswer(null)}
    >
      <View style={styles.wheel}>
        <Wheel label={`Choose a ${mode}`} mode={mode} value={chosen} onChange={setChosen} />
      </View>
    </Dialog>
  );
}

const stylesFor = () => ({
  wheel: { alignItems: "center" },
});
