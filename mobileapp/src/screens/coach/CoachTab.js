import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSelector } from "react-redux";
import Loaded from "../../components/ui/Loaded";
import MedicalNotice from "../../components/ui/MedicalNotice";
import Notice from "../../components/ui/Notice";
import Page from "../../components/ui/Page";
import useStyles from "../../hooks/useStyles";
import { useThreadQuery } from "../../store/coach";
import { selectOutbox } from "../../store/outbox";
import QuestionBox from "./QuestionBox";
import Starters from "./Starters";
import Thread from "./Thread";
import useAskCoach from "./useAskCoach";

const PAGE_MESSAGES = 40;

export default function CoachTab() {
  const styles = useStyles(stylesFor);
  const [count, setCount] = useState(PAGE_MESSAGES);
  const thread = useThreadQuery(count);
  const { isOnline, problem } = useSelector(selectOutbox);
  const { ask, isAsking } = useAskCoach();
  const isOffline = isOnline === false;
  const canAsk = !isOffline && !isAsking && problem?.kind !== "limited";
  const hasMessages = !thread.isError && thread.data?.length > 0;

  function showOlder() {
    if (thread.data.length === count) setCount(count + PAGE_MESSAGES);
  }

  const footer = (
    <>
      {isOffline && <Notice icon={WifiOff}>Offline</Notice>}
      <QuestionBox canType={!isOffline} canAsk={canAsk} onAsk={ask} />
    </>
  );

  return (
    <Page
      kind="tab"
      title="Coach"
      subtitle="Advice from your data and research"
      scrolls={false}
      footer={footer}
    >
      <View style={styles.inset}>
        <MedicalNotice />
      </View>
      {hasMessages ? (
        <Thread messages={thread.data} onReachOldest={showOlder} />
      ) : (
        <ScrollView contentContainerStyle={styles.inset} keyboardShouldPersistTaps="handled">
          <Loaded query={thread}>
            {() => <Starters canAsk={canAsk && !thread.isFetching} onAsk={ask} />}
          </Loaded>
        </ScrollView>
      )}
    </Page>
  );
}

const stylesFor = ({ space }) => ({
  inset: { paddingHorizontal: space.gutter, paddingBottom: space.medium },
});
