import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { createSessionKeeper } from "../services/session";
import { useDevice } from "./DeviceContext";

const SessionContext = createContext(null);

/** The session's `status` and `account`, and its actions. */
export const useSession = () => useContext(SessionContext);

export function SessionProvider({ children }) {
  const device = useDevice();
  const [state, setState] = useState({ status: "restoring" });
  const [session] = useState(() => createSessionKeeper(device, setState));

  useEffect(() => {
    session.restore();
    return () => {
      session.close();
    };
  }, [session]);

  const value = useMemo(() => ({ ...session, ...state }), [session, state]);
  return <SessionContext value={value}>{children}</SessionContext>;
}
