import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../context/DeviceContext";
import { startSyncIfDue } from "../store/sync";

/** Syncs on launch, and whenever a sync is due while the app is in the foreground. */
export default function useScheduledSync() {
  const dispatch = useDispatch();
  const { clock } = useDevice();

  useEffect(() => {
    dispatch(startSyncIfDue());
    return clock.subscribe(() => dispatch(startSyncIfDue()));
  }, [clock, dispatch]);
}
