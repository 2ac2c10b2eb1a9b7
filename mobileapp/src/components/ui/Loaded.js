import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ActivityIndicator } from "react-native";
import useTheme from "../../hooks/useTheme";
import Button from "./Button";
import MessageCard from "./MessageCard";

/** The loading and error states of a store query. `children` is a function of its data. */
export default function Loaded({ query, children }) {
  const { colors, space } = useTheme();
  if (query.isError) {
    return (
      <MessageCard
        icon={TriangleAlert}
        title="Couldn't load this"
        message="Your records could not be read just now. Nothing has been changed."
      >
        <Button label="Try again" onPress={() => query.refetch()} />
      </MessageCard>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.brand}
        style={{ padding: space.huge }}
      />
    );
  }
  return children(query.data);
}
