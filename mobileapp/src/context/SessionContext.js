import { createContext, useContext, useEffect, useMemo, useReducer, useState } from "react";
import { createSessionKeeper } from "../services/session";
import { useDevice } from "./DeviceContext";

const SessionContext = createContext(null);

/** The session's `status` and `account`, its actions, and how many `changes` it has had. */
export const useSession = () => useContext(SessionContext);

const countChange = (before, next) => ({ ...next, changes: before.changes + 1 });

export function SessionProvider({ children }) {
  const device = useDevice();
  const [state, setState] = useReducer(countChange, { status: "restoring", changes: 0 });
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
