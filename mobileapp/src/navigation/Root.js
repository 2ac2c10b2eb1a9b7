import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useEffect } from "react";
import CrashGuard from "../components/CrashGuard";
import { useDevice } from "../context/DeviceContext";
import { DialogProvider } from "../context/DialogContext";
import { useSession } from "../context/SessionContext";
import useTheme from "../hooks/useTheme";
import UnreadableScreen from "../screens/signIn/UnreadableScreen";
import SignInStack from "./SignInStack";
import SignedIn from "./SignedIn";

function navigationTheme({ isDark, colors }) {
  const base = isDark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
}

export default function Root() {
  const device = useDevice();
  const theme = useTheme();
  const { status, account, restore, changes } = useSession();
  const isRestoring = status === "restoring";

  useEffect(() => {
    if (!isRestoring) device.hideSplash();
  }, [device, isRestoring]);

  if (isRestoring) return null;
  // The key leaves nothing of one account for the next: no screen, dialog or store.
  return (
    <DialogProvider key={changes}>
      <NavigationContainer theme={navigationTheme(theme)}>
        <CrashGuard kind="plain">
          {status === "signedOut" && <SignInStack />}
          {status === "signedIn" && <SignedIn account={account} />}
          {status === "unreadable" && <UnreadableScreen onRetry={restore} />}
        </CrashGuard>
      </NavigationContainer>
    </DialogProvider>
  );
}
