import AddSleep from "./AddSleep";
import EditSleep from "./EditSleep";

/** Takes `{ session }` to edit or correct it, `{ date }` to add on that date, or nothing. */
export default function SleepSheet({ route }) {
  const { session, date } = route.params ?? {};
  return session ? <EditSleep original={session} /> : <AddSleep date={date} />;
}
