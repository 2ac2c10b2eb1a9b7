import { screen } from "@testing-library/react-native";
import { findTab, finishOnboarding, setClock, signIn, tap, typeInto } from "../support/actions";
import { EMAIL, setUpPhone, startApp } from "../support/startApp";
import { TODAY } from "../support/testDevice";

async function launchSignedOut() {
  const phone = await setUpPhone();
  await phone.launch();
  return phone;
}

async function askForCode(email = EMAIL) {
  await typeInto("Email", email);
  await tap("Sign in");
}

async function launchAtCodeScreen() {
  const phone = await launchSignedOut();
  await askForCode();
  await screen.findByText("Check your email");
  return phone;
}

test("a first sign-in leads to onboarding", async () => {
  const phone = await launchSignedOut();
  await signIn(phone, EMAIL);
  expect(await screen.findByText("Step 1 of 3")).toBeOnTheScreen();
});

test("the user is named after the first part of the email", async () => {
  const phone = await launchSignedOut();
  await signIn(phone, EMAIL);
  await finishOnboarding();
  expect(await phone.rows("SELECT displayName, email FROM users")).toEqual([
    { displayName: "ada", email: EMAIL },
  ]);
});

test("capitals and stray spaces in the email do not matter", async () => {
  const phone = await launchSignedOut();
  await askForCode(" Ada@Example.com ");
  await screen.findByText("Check your email");
  await typeInto("Code", phone.server.lastCodeFor(EMAIL));
  expect(await screen.findByText("Step 1 of 3")).toBeOnTheScreen();
});

test("spaces in a pasted code do not matter", async () => {
  const phone = await launchAtCodeScreen();
  const code = phone.server.lastCodeFor(EMAIL);
  await typeInto("Code", ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  expect(await screen.findByText("Step 1 of 3")).toBeOnTheScreen();
});

test("an incomplete email is named as the cause", async () => {
  await launchSignedOut();
  await askForCode("ada@");
  expect(await screen.findByText(/Enter your full email address/)).toBeOnTheScreen();
});

test("a wrong code says that sign-in failed", async () => {
  const { server } = await launchAtCodeScreen();
  await typeInto("Code", server.lastCodeFor(EMAIL) === "000000" ? "111111" : "000000");
  expect(await screen.findByText("Sign-in failed, try again")).toBeOnTheScreen();
});

test("an unreachable server says that sign-in failed", async () => {
  const { server } = await launchSignedOut();
  server.isReachable = false;
  await askForCode();
  expect(await screen.findByText("Sign-in failed, try again")).toBeOnTheScreen();
});

test("a sign-in call waits 10 seconds for its answer", async () => {
  const { device } = await launchSignedOut();
  const request = jest.spyOn(device.http, "request");
  await askForCode();
  await screen.findByText("Check your email");
  expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
});

test("asking again too soon says how long to wait", async () => {
  const phone = await launchAtCodeScreen();
  await setClock(phone, { now: `${TODAY}T12:00:10+00:00` });
  await tap("Use another email");
  await tap("Sign in");
  expect(await screen.findByText(/Wait 20 seconds/)).toBeOnTheScreen();
});

test("a new code cannot be asked for at once", async () => {
  await launchAtCodeScreen();
  expect(screen.getByRole("button", { name: "Send a new code in 30 s" })).toBeDisabled();
});

test("a code sent again after 30 seconds signs in", async () => {
  const phone = await launchAtCodeScreen();
  await setClock(phone, { now: `${TODAY}T12:00:30+00:00` });
  await tap("Send a new code");
  await screen.findByText("A new code is on its way");
  await typeInto("Code", phone.server.lastCodeFor(EMAIL));
  expect(await screen.findByText("Step 1 of 3")).toBeOnTheScreen();
});

test("a signed-in app opens offline", async () => {
  const phone = await startApp();
  phone.server.isReachable = false;
  await phone.launch();
  expect(await findTab("Home")).toBeOnTheScreen();
});

test("a token that outlived a reinstall is thrown away", async () => {
  const phone = await startApp();
  phone.device.keyValues.values.clear();
  await phone.launch();
  await screen.findByLabelText("Email");
  expect(phone.device.secrets.values.size).toBe(0);
});
