import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

/** Pulls Home down and waits for the sync. The control has no role or label to find it by. */
export const pullToRefresh = () =>
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
