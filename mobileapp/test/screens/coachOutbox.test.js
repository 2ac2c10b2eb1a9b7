import { screen, waitFor } from "@testing-library/react-native";
import { findTab, openTab, setClock, signIn, tap } from "../support/actions";
import { storeTurns } from "../support/chatMessages";
import { askCoach, startOnCoach, replyTo, setOnline, shownMessages } from "../support/coach";
import { EMAIL } from "../support/startApp";
import { TODAY } from "../support/testDevice";

const UNAVAILABLE = "Coach unavailable, retry";

/** Asks while the server cannot be reached, and then lets it be reached again. */
async function leavePending(...questions) {
  const phone = await startOnCoach();
  phone.server.isReachable = false;
  for (const question of questions) {
    await askCoach(question);
    await screen.findByText(question);
    await screen.findByText(UNAVAILABLE);
  }
  phone.server.isReachable = true;
  return phone;
}

/** Asks, and holds the model's answer back until `finish` is called. */
async function askSlowCoach(question) {
  const phone = await startOnCoach();
  let finish;
  phone.model.mockImplementationOnce(
    (asked) => new Promise((resolve) => (finish = () => resolve(replyTo(asked)))),
  );
  await askCoach(question);
  await waitFor(() => expect(phone.model).toHaveBeenCalled());
  return { ...phone, finish };
}

describe("while the coach is writing", () => {
  test("the typing dots show until the reply comes", async () => {
    const { finish } = await askSlowCoach("naps");
    expect(screen.getByLabelText("The coach is typing")).toBeOnTheScreen();
    finish();
    await screen.findByText("About naps");
    expect(screen.queryByLabelText("The coach is typing")).toBeNull();
  });

  test("a second question waits for the first reply", async () => {
    const { finish, model } = await askSlowCoach("naps");
    await askCoach("tea");
    finish();
    await screen.findByText("About tea");
    expect(model.mock.lastCall[0].history).toContainEqual({ role: "coach", text: "About naps" });
  });

  test("a network that drops and returns does not send the question again", async () => {
    const phone = await askSlowCoach("naps");
    await setOnline(phone, false);
    await setOnline(phone, true);
    phone.finish();
    await screen.findByText("About naps");
    expect(phone.model).toHaveBeenCalledTimes(1);
  });
});

describe("a message that did not get through", () => {
  test("a server fault leaves it pending", async () => {
    const { model } = await startOnCoach();
    model.mockRejectedValue(new Error("The model is down"));
    await askCoach("naps");
    await screen.findByText(UNAVAILABLE);
    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  test("Retry sends each one once, in order", async () => {
    const { model } = await leavePending("naps", "tea");
    await tap("Retry");
    await screen.findByText("About tea");
    expect(model.mock.calls.map(([{ text }]) => text)).toEqual(["naps", "tea"]);
  });

  test("giving it up lets the next question through", async () => {
    await leavePending("naps", "tea");
    await tap("Don't send");
    await askCoach("light");
    await screen.findByText("About light");
    expect(shownMessages()).toEqual(["You: naps", "You: tea", "You: light", "Coach: About light"]);
  });

  test("its late reply goes under it, ahead of later questions", async () => {
    await leavePending("naps", "tea");
    await tap("Retry");
    await screen.findByText("About tea");
    expect(shownMessages()).toEqual([
      "You: naps",
      "Coach: About naps",
      "You: tea",
      "Coach: About tea",
    ]);
  });

  test("it is sent when the phone is back online, whichever tab is open", async () => {
    const phone = await leavePending("naps");
    await openTab("Home");
    await setOnline(phone, false);
    await setOnline(phone, true);
    await waitFor(() => expect(phone.model).toHaveBeenCalledTimes(1));
  });

  test("a network change that leaves the phone online is no reason to try again", async () => {
    const phone = await leavePending("naps");
    await setOnline(phone, true);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test("it is still pending after a restart offline", async () => {
    const phone = await leavePending("naps");
    await setOnline(phone, false);
    await phone.launch();
    await openTab("Coach");
    expect(await screen.findByText("Pending")).toBeOnTheScreen();
  });

  test("it is sent after a restart online", async () => {
    const phone = await leavePending("naps");
    await phone.launch();
    await openTab("Coach");
    expect(await screen.findByText("About naps")).toBeOnTheScreen();
  });
});

describe("past the daily limit", () => {
  async function askPastLimit() {
    const phone = await startOnCoach({ timeZone: "Asia/Kolkata" });
    const [{ authSubject }] = await phone.rows("SELECT authSubject FROM users");
    for (let spent = 0; spent < 30; spent += 1) {
      await phone.server.store.coach.spendMessage({
        accountId: authSubject,
        date: TODAY,
        limit: 30,
      });
    }
    await askCoach("naps");
    await screen.findByText("Daily limit reached");
    return phone;
  }

  test("the screen says when it lifts, in the phone's time", async () => {
    await askPastLimit();
    expect(screen.getByText(/It lifts at 05:30/)).toBeOnTheScreen();
  });

  test("the question is kept, and answered once it lifts", async () => {
    const phone = await askPastLimit();
    await setClock(phone, { now: "2027-03-19T00:00:00+00:00" });
    expect(await screen.findByText("About naps")).toBeOnTheScreen();
  });
});

describe("the login", () => {
  async function askWithRevokedToken() {
    const phone = await startOnCoach({ seed: (account) => storeTurns(account, 1) });
    jest.spyOn(phone.server.store.auth, "extendSession").mockResolvedValueOnce(null);
    await askCoach("naps");
    return phone;
  }

  test("a 401 asks for a new sign-in", async () => {
    await askWithRevokedToken();
    expect(
      await screen.findByText("Sign in again. Your data is still on this phone."),
    ).toBeOnTheScreen();
  });

  test("signing in after a 401 finds the data kept", async () => {
    const phone = await askWithRevokedToken();
    await signIn(phone, EMAIL);
    await openTab("Coach");
    await screen.findByText("About naps");
    expect(shownMessages()).toEqual([
      "You: Question 1",
      "Coach: Reply 1",
      "You: naps",
      "Coach: About naps",
    ]);
  });

  test("a network error does not sign the user out", async () => {
    const phone = await leavePending("naps");
    await phone.launch();
    expect(await findTab("Coach")).toBeOnTheScreen();
  });
});
