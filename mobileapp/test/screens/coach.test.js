import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { openTab, tap, typeInto } from "../support/actions";
import { storeTurns } from "../support/chatMessages";
import { askCoach, startOnCoach, shownMessages } from "../support/coach";
import { startApp } from "../support/startApp";

const openWithOneReply = () => startOnCoach({ seed: (account) => storeTurns(account, 1) });

describe("before the first message", () => {
  async function askForTheFirstTime() {
    const phone = await startApp();
    await openTab("Coach");
    await askCoach("naps");
    return phone;
  }

  test("the coach says what is sent", async () => {
    await askForTheFirstTime();
    expect(
      await screen.findByText(/10 messages, 14 days of scores, your chronotype and your social/),
    ).toBeOnTheScreen();
  });

  test("saying no leaves the question unsent, in its box", async () => {
    const phone = await askForTheFirstTime();
    await tap("Not now");
    expect(await phone.rows("SELECT * FROM chatMessages")).toEqual([]);
    expect(screen.getByLabelText("Your question")).toHaveDisplayValue("naps");
  });

  test("a yes is remembered over a restart", async () => {
    const phone = await askForTheFirstTime();
    await tap("Agree and send");
    await screen.findByText(/This is a sample reply/);
    await phone.launch();
    await openTab("Coach");
    await askCoach("coffee");
    expect(await screen.findByRole("button", { name: /^Study: Caffeine/ })).toBeOnTheScreen();
  });
});

describe("asking", () => {
  test("a starter question is sent with one tap", async () => {
    await startOnCoach();
    await tap("How can I get up earlier?");
    expect(await screen.findByText("About How can I get up earlier?")).toBeOnTheScreen();
  });

  test("sending empties the box", async () => {
    await startOnCoach();
    await askCoach("naps");
    await screen.findByText("About naps");
    expect(screen.getByLabelText("Your question")).toHaveDisplayValue("");
  });

  test("blank text cannot be sent", async () => {
    await startOnCoach();
    await typeInto("Your question", " \n ");
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("a question of 1,000 characters is answered", async () => {
    await startOnCoach();
    await askCoach("z".repeat(1000));
    expect(await screen.findByText(`About ${"z".repeat(1000)}`)).toBeOnTheScreen();
  });

  test("a question of 1,001 characters is too long to send", async () => {
    await startOnCoach();
    await typeInto("Your question", "z".repeat(1001));
    expect(screen.getByText("Too long to send")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("a question that cannot be stored stays in its box", async () => {
    const { device } = await startOnCoach();
    device.reportError = () => {};
    await device.databases.connection.execAsync("PRAGMA query_only = ON");
    await askCoach("naps");
    await screen.findByText("Couldn't save that");
    expect(screen.getByLabelText("Your question")).toHaveDisplayValue("naps");
  });
});

describe("the thread", () => {
  test("it is still there after a restart", async () => {
    const phone = await startOnCoach();
    await askCoach("naps");
    await screen.findByText("About naps");
    await phone.launch();
    await openTab("Coach");
    await screen.findByText("About naps");
    expect(shownMessages()).toEqual(["You: naps", "Coach: About naps"]);
  });

  test("scrolling back loads older messages", async () => {
    await startOnCoach({ seed: (account) => storeTurns(account, 30) });
    const thread = await screen.findByLabelText("Conversation");
    expect(thread.props.data.at(-1).text).toBe("Question 11");
    await fireEventAsync(thread, "endReached");
    await waitFor(() => expect(thread.props.data.at(-1).text).toBe("Question 1"));
  });
});

describe("a citation", () => {
  test("a tap shows what the study found", async () => {
    await openWithOneReply();
    await tap(/^Study: Sleep regularity/);
    expect(await screen.findByText(/^Among 60,977 UK adults/)).toBeOnTheScreen();
  });

  test("its link leads to the paper's DOI", async () => {
    const { device } = await openWithOneReply();
    await tap(/^Study: Sleep regularity/);
    await fireEventAsync.press(await screen.findByRole("link", { name: /Read the paper/ }));
    expect(device.links.opened).toEqual(["https://doi.org/10.1093/sleep/zsad253"]);
  });
});

describe("reporting a reply", () => {
  async function report({ device }) {
    await tap("Report this reply");
    const [, to, body] = device.links.opened[0].match(/^mailto:(.*)\?subject=[^&]*&body=([^&#]*)$/);
    return { to, body: decodeURIComponent(body) };
  }

  test("it drafts an email to support", async () => {
    const { to } = await report(await openWithOneReply());
    expect(to).toBe("support@daykeel.test");
  });

  test("the draft quotes the reply whole, whatever signs it holds", async () => {
    const phone = await startOnCoach();
    await askCoach("tea & 100% cocoa? #1");
    const { body } = await report(phone);
    expect(body).toContain("About tea & 100% cocoa? #1");
  });

  test("the draft leaves out the user's question", async () => {
    const { body } = await report(await openWithOneReply());
    expect(body).not.toContain("Question 1");
  });

  test("a phone with no mail app is given the address", async () => {
    const { device } = await openWithOneReply();
    jest.spyOn(device.links, "open").mockRejectedValue(new Error("No app"));
    await tap("Report this reply");
    expect(await screen.findByText("Write to support@daykeel.test")).toBeOnTheScreen();
  });
});
