import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import reminders from "../../src/device/reminders";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: "daily", WEEKLY: "weekly" },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function triggerFor(reminder) {
  await reminders.replaceAll([{ name: "Stretch", time: "07:05", ...reminder }]);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
}

test("a daily reminder is one daily trigger, in numbers", async () => {
  expect(await triggerFor({})).toEqual({ type: "daily", hour: 7, minute: 5, channelId: "habits" });
});

test.each([
  ["Sunday", 1, 0],
  ["Saturday", 7, 6],
])("%s is the library's weekday %i", async (name, theirs, weekday) => {
  expect(await triggerFor({ weekday })).toMatchObject({ type: "weekly", weekday: theirs });
});

test("an empty list cancels the reminders that were set", async () => {
  await reminders.replaceAll([]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test("removing reminders also dismisses those already shown", async () => {
  await reminders.removeAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("asking for permission makes a channel on Android alone", async () => {
  await reminders.ask();
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(Platform.OS === "android" ? ["habits"] : []);
});
