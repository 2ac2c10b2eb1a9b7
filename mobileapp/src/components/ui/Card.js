import useStyles from "../../hooks/useStyles";
import Rise from "./Rise";
import Spread from "./Spread";
import Text from "./Text";

/** `aside` sits opposite the title. A `hero` card is the plum one that leads a screen. */
export default function Card({ title, aside, hero, style, children, ...props }) {
  const styles = useStyles(stylesFor);
  return (
    <Rise style={[styles.card, hero && styles.hero, style]} {...props}>
      {title && (
        <Spread>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {aside}
        </Spread>
      )}
      {children}
    </Rise>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  card: {
    gap: space.medium,
    padding: space.large,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  hero: { padding: space.gutter, borderRadius: radius.hero, backgroundColor: colors.hero },
});
