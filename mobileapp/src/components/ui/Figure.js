import useStyles from "../../hooks/useStyles";
import Spread from "./Spread";
import Text from "./Text";

/** A named value on one line, which a screen reader reads as one. */
export default function Figure({ label, value }) {
  const styles = useStyles(stylesFor);
  return (
    <Spread accessible aria-label={`${label}: ${value}`}>
      <Text color="soft">{label}</Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </Spread>
  );
}

const stylesFor = () => ({
  value: { marginLeft: "auto" },
});
