import { screen } from "@testing-library/react-native";
import { setClock, tap } from "../support/actions";
import { heartSample, sleepPiece } from "../support/health";
import { march } from "../support/march";
import { nightsEnding } from "../support/nights";
import { pullToRefresh } from "../support/pullToRefresh";
import { startApp } from "../support/startApp";

test("Health sync", async () => {
  const phone = await startApp();
  await tap("Connect health data");
  await screen.findByText("Last synced 12:00");

  // Granting access syncs by itself, so the records come after it: only a pull can bring them.
  const { records } = phone.device.health;
  records.sleep = nightsEnding("2027-03-17", 3, { weekday: ["23:00", "07:00"] }).map(sleepPiece);
  records.hrv = [15, 16, 17].map((day) => heartSample(march(day, "03:00"), 50));

  await pullToRefresh();
  expect(await screen.findByLabelText("Nights of sleep: 3 of 7")).toBeOnTheScreen();
  expect(screen.getByLabelText("Nights with HRV: 3 of 7")).toBeOnTheScreen();

  await setClock(phone, { now: march(18, "12:05") });
  await pullToRefresh();
  expect(await screen.findByText("Last synced 12:05")).toBeOnTheScreen();
  await tap(/^Sleep:/);
  expect(await screen.findAllByText("23:00 to 07:00")).toHaveLength(3);
  expect(await phone.rows("SELECT * FROM sleepSessions")).toHaveLength(3);
  expect(await phone.rows("SELECT * FROM heartSamples")).toHaveLength(3);
});
