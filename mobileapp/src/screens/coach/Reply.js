import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import Glyph from "../../components/ui/Glyph";
import Text from "../../components/ui/Text";
import { toastProblem } from "../../components/ui/Toasts";
import TouchTarget from "../../components/ui/TouchTarget";
import { useDevice } from "../../context/DeviceContext";
import useStyles from "../../hooks/useStyles";
import Bubble from "./Bubble";
import { reportMailLink } from "./reportMailLink";

export default function Reply({ message, onLayout }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { about, links } = useDevice();

  const report = () =>
    links
      .open(reportMailLink(message, about))
      .catch(() => toastProblem("Couldn't open a mail app", `Write to ${about.supportEmail}`));

  return (
    <Bubble speaker="coach" onLayout={onLayout} style={styles.reply}>
      <Text selectable aria-label={`Coach: ${message.text}`}>
        {message.text}
      </Text>
      {message.citations.map(({ id, title, year, journal }) => (
        <TouchTarget
          key={id}
          aria-label={`Study: ${title}, ${year}, ${journal}`}
          onPress={() => navigation.navigate("Citation", { id })}
          style={styles.citation}
        >
          <Text variant="captionStrong" color="soft">
            {title}
          </Text>
          <Text variant="caption" color="quiet">
            {year} · {journal}
          </Text>
        </TouchTarget>
      ))}
      <TouchTarget aria-label="Report this reply" onPress={report} style={styles.report}>
        <Glyph shape={Flag} color="quiet" size={14} />
        <Text variant="caption" color="quiet">
          Report
        </Text>
      </TouchTarget>
    </Bubble>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  // The report button is taller than it looks, and brings the space around it.
  reply: { paddingBottom: 0 },
  citation: {
    marginTop: space.small,
    padding: 10,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  report: { flexDirection: "row", alignItems: "center", alignSelf: "flex-end", gap: space.tiny },
});
