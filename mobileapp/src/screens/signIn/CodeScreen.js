import { useState } from "react";
import Button from "../../components/ui/Button";
import Page from "../../components/ui/Page";
import Text from "../../components/ui/Text";
import TextField from "../../components/ui/TextField";
import { toastDone } from "../../components/ui/Toasts";
import { useSession } from "../../context/SessionContext";
import useStyles from "../../hooks/useStyles";
import { toPlainDigits } from "../../rules/digits";
import ResendButton from "./ResendButton";
import useSignInCall from "./useSignInCall";

const CODE_DIGITS = 6;

export default function CodeScreen({ navigation, route }) {
  const { email } = route.params;
  const styles = useStyles(stylesFor);
  const { requestCode, signIn } = useSession();
  const { attempt, isBusy, problem } = useSignInCall();
  const [code, setCode] = useState("");
  const [codesSent, setCodesSent] = useState(1);

  const submit = (digits) => attempt(() => signIn(email, digits));

  // No maxLength on the field: it would cut a pasted " 123 456" short.
  function enterCode(text) {
    const digits = toPlainDigits(text).replace(/\D/g, "").slice(0, CODE_DIGITS);
    setCode(digits);
    if (digits.length === CODE_DIGITS && digits !== code) submit(digits);
  }

  const resend = () =>
    attempt(async () => {
      await requestCode(email);
      setCode("");
      setCodesSent(codesSent + 1);
      toastDone("A new code is on its way");
    });

  return (
    <Page kind="stack" title="Check your email">
      <Text color="soft">
        We sent a six-digit code to <Text variant="strong">{email}</Text>. It works for 10 minutes.
      </Text>
      <TextField
        label="Code"
        value={code}
        onChangeText={enterCode}
        problem={problem}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        style={styles.code}
      />
      <Button label="Continue" busy={isBusy} onPress={() => submit(code)} />
      <ResendButton key={codesSent} onPress={resend} />
      <Button kind="plain" label="Use another email" onPress={() => navigation.goBack()} />
    </Page>
  );
}

const stylesFor = ({ type, space }) => ({
  code: {
    fontFamily: type.heading.fontFamily,
    fontSize: type.title.fontSize,
    letterSpacing: space.small,
    textAlign: "center",
  },
});
