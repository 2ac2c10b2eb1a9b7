import { useState } from "react";
import { View } from "react-native";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import Page from "../../components/ui/Page";
import Text from "../../components/ui/Text";
import TextField from "../../components/ui/TextField";
import { useSession } from "../../context/SessionContext";
import useStyles from "../../hooks/useStyles";
import Mark from "./Mark";
import useSignInCall from "./useSignInCall";

export default function EmailScreen({ navigation }) {
  const styles = useStyles(stylesFor);
  const { requestCode, expiredEmail, isDeleted } = useSession();
  const { attempt, isBusy, problem } = useSignInCall();
  const [email, setEmail] = useState(expiredEmail ?? "");

  const askForCode = () =>
    attempt(async () => {
      await requestCode(email);
      navigation.navigate("Code", { email: email.trim() });
    });

  return (
    <Page kind="plain">
      <View style={styles.above} />
      <View style={styles.pitch}>
        <Mark size={72} />
        <Text role="heading" variant="display">
          Daykeel
        </Text>
        <Text color="soft" centred>
          A steady body clock for an unsteady life.
        </Text>
      </View>
      {expiredEmail && <Notice>Sign in again. Your data is still on this phone.</Notice>}
      {isDeleted && <Notice>Your data has been deleted.</Notice>}
      <TextField
        label="Email"
        placeholder="you@example.com"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={askForCode}
        problem={problem}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="go"
        inputMode="email"
      />
      <Button label="Sign in" busy={isBusy} onPress={askForCode} />
      <Text variant="caption" color="quiet" centred>
        We email you a six-digit code.
      </Text>
      <View style={styles.below} />
    </Page>
  );
}

const stylesFor = ({ space }) => ({
  above: { flex: 1 },
  pitch: { alignItems: "center", gap: space.tiny, marginBottom: space.gutter },
  below: { flex: 2 },
});
