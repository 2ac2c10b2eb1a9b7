import { screen } from "@testing-library/react-native";
import * as sleepAxis from "../../src/rules/sleepAxis";
import { openTab, tap } from "../support/actions";
import { night, storeSleep } from "../support/nights";
import { startApp } from "../support/startApp";
import { TODAY } from "../support/testDevice";

async function startWithOneNight() {
  const phone = await startApp({
    seed: (account) => storeSleep(account, [night(TODAY, "23:00", "07:00")]),
  });
  phone.device.reportError = () => {};
  return phone;
}

const findTheNight = () => screen.findByLabelText("Workday nights: 1 of 2");

test("a screen that crashes offers to try again", async () => {
  await startWithOneNight();
  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => {});
  const fault = jest.spyOn(sleepAxis, "sleepAxis").mockImplementation(() => {
    throw new Error("a fault while drawing");
  });
  await openTab("Clock");
  await screen.findByText("This screen ran into a problem");

  fault.mockRestore();
  await tap("Try again");
  expect(await findTheNight()).toBeOnTheScreen();
});

test("a screen whose records cannot be read offers to try again", async () => {
  const { device } = await startWithOneNight();
  const fault = jest
    .spyOn(device.databases.connection, "getAllAsync")
    .mockRejectedValue(new Error("disk I/O error"));
  await openTab("Clock");
  await screen.findByText("Couldn't load this");

  fault.mockRestore();
  await tap("Try again");
  expect(await findTheNight()).toBeOnTheScreen();
});

test("a database that fails to open gives a message, and its data is there on the next try", async () => {
  const phone = await startWithOneNight();
  jest.spyOn(phone.device.databases, "open").mockRejectedValueOnce(new Error("unable to open"));
  await phone.launch();
  await screen.findByText("Couldn't open your data");

  await tap("Try again");
  await openTab("Clock");
  expect(await findTheNight()).toBeOnTheScreen();
});
