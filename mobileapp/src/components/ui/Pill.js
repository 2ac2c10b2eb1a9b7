import useStyles from "../../hooks/useStyles";
import Badge from "./Badge";
import TouchTarget from "./TouchTarget";

/** A badge that can be tapped. Its target is taller than it looks. */
export default function Pill({ label, tone, icon, ...props }) {
  const styles = useStyles(stylesFor);
  return (
    <TouchTarget aria-label={label} style={styles.target} {...props}>
      <Badge label={label} tone={tone} icon={icon} />
    </TouchTarget>
  );
}

const stylesFor = () => ({
  target: { justifyContent: "center", maxWidth: "100%" },
});
