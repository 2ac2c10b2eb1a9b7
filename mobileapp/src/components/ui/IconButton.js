import useStyles from "../../hooks/useStyles";
import Glyph from "./Glyph";
import TouchTarget from "./TouchTarget";

/** `label` is what a screen reader says. A `bare` button has no frame. */
export default function IconButton({ icon, label, bare, ...props }) {
  const styles = useStyles(stylesFor);
  return (
    <TouchTarget aria-label={label} style={[styles.button, !bare && styles.framed]} {...props}>
      <Glyph shape={icon} color={bare ? "soft" : "ink"} />
    </TouchTarget>
  );
}

const stylesFor = ({ colors, radius }) => ({
  button: { alignItems: "center", justifyContent: "center" },
  framed: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
