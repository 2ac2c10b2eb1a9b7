import library from "@daykeel/evidence";
import { screen } from "@testing-library/react-native";
import { openTab, tap } from "../support/actions";
import { askCoach } from "../support/coach";
import { startApp } from "../support/startApp";

test("Coach reply", async () => {
  await startApp();
  await openTab("Coach");

  await askCoach("Why is my score low?");
  await tap("Agree and send");

  expect(await screen.findByText(/This is a sample reply/)).toBeVisible();
  const cited = library.filter(({ title }) => screen.queryByText(title));
  expect(cited).toHaveLength(1);
  expect(screen.getByText(`${cited[0].year} · ${cited[0].journal}`)).toBeVisible();
  expect(screen.getByText(/does not replace medical diagnosis or treatment/)).toBeVisible();
});
