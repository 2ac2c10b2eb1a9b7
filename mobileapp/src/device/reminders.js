import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "habits";

// Without a handler, a reminder that comes while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android asks for permission only once the app has a channel.
async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Habit reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function triggerOf({ time, weekday }) {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const [hour, minute] = time.split(":").map(Number);
  // The library counts weekdays from 1, which is Sunday.
  const repeat = weekday === undefined ? { type: DAILY } : { type: WEEKLY, weekday: weekday + 1 };
  return { ...repeat, hour, minute, channelId: CHANNEL_ID };
}

export default {
  areAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async ask() {
    await createChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async replaceAll(reminders) {
    await createChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const reminder of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: { title: reminder.name, body: "Check it off when it's done.", sound: true },
        trigger: triggerOf(reminder),
      });
    }
  },

  /** Also takes away the ones already shown, since they name a habit. */
  async removeAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
