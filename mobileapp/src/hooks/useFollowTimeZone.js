import { useEffect } from "react";
import { usePresent } from "../context/PresentContext";
import { useUpdateUserMutation, useUserQuery } from "../store/user";

/** Keeps the time zone in the user's record the same as the phone's. */
export default function useFollowTimeZone() {
  const { timeZone } = usePresent();
  const storedZone = useUserQuery().data?.timezone;
  const [updateUser] = useUpdateUserMutation();

  useEffect(() => {
    if (storedZone && storedZone !== timeZone) updateUser({ timezone: timeZone });
  }, [storedZone, timeZone, updateUser]);
}
