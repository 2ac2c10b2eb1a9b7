import { useState } from "react";
import { Provider } from "react-redux";
import { toastProblem } from "../components/ui/Toasts";
import { FREE_SPACE_ADVICE } from "../constants/advice";
import UnreadableScreen from "../screens/signIn/UnreadableScreen";
import { createStore } from "../store/createStore";
import { useUserQuery } from "../store/user";
import MainStack from "./MainStack";
import OnboardingStack from "./OnboardingStack";

const showFailedWrite = () => toastProblem("Couldn't save that", FREE_SPACE_ADVICE);

function OnboardingOrMain() {
  const { data: user, isError, refetch } = useUserQuery();
  if (user) return user.onboardedAt ? <MainStack /> : <OnboardingStack />;
  return isError ? <UnreadableScreen onRetry={refetch} /> : null;
}

export default function SignedIn({ account }) {
  const [store] = useState(() => createStore(account, showFailedWrite));
  return (
    <Provider store={store}>
      <OnboardingOrMain />
    </Provider>
  );
}
