import { useEffect, useRef, useState } from "react";
import { FlatList } from "react-native";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import OutboxStatus from "./OutboxStatus";
import Question from "./Question";
import Reply from "./Reply";

const heightIn = (event) => event.nativeEvent.layout.height;

/** `messages` come newest first. The list is inverted, so it opens on the newest, at the bottom. */
export default function Thread({ messages, onReachOldest }) {
  const styles = useStyles(stylesFor);
  const list = useRef(null);
  const { space } = useTheme();
  const listHeight = useRef(Infinity);
  const [newestHeight, setNewestHeight] = useState(0);
  const [newest] = messages;

  // A reply that is taller than the list opens at its first line.
  useEffect(() => {
    const overflow = newest.role === "coach" ? newestHeight - listHeight.current : 0;
    list.current.scrollToOffset({ offset: Math.max(0, overflow), animated: false });
  }, [newest.id, newest.role, newestHeight]);

  function drawMessage({ item }) {
    if (item.role === "user") return <Question message={item} />;
    const measure = (event) => setNewestHeight(heightIn(event) + space.medium);
    return <Reply message={item} onLayout={item === newest ? measure : undefined} />;
  }

  return (
    <FlatList
      ref={list}
      aria-label="Conversation"
      inverted
      data={messages}
      renderItem={drawMessage}
      ListHeaderComponent={newest.status === "pending" ? OutboxStatus : null}
      onLayout={(event) => {
        listHeight.current = heightIn(event);
      }}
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
