import { useEffect, useRef } from "react";
import { FlatList } from "react-native";
import useStyles from "../../hooks/useStyles";
import OutboxStatus from "./OutboxStatus";
import Question from "./Question";
import Reply from "./Reply";

const drawMessage = ({ item }) =>
  item.role === "user" ? <Question message={item} /> : <Reply message={item} />;

/** `messages` come newest first. The list is inverted, so it opens on the newest, at the bottom. */
export default function Thread({ messages, onReachOldest }) {
  const styles = useStyles(stylesFor);
  const list = useRef(null);
  const [newest] = messages;

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [newest.turn]);

  return (
    <FlatList
      ref={list}
      aria-label="Conversation"
      inverted
      data={messages}
      renderItem={drawMessage}
      ListHeaderComponent={newest.status === "pending" ? OutboxStatus : null}
      onEndReached={onReachOldest}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const stylesFor = ({ space }) => ({
  // Upside down like the list: a short thread starts under the notice, and the padding is below it.
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: space.medium,
    paddingTop: space.medium,
    paddingHorizontal: space.gutter,
  },
});
