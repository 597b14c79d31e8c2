import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Reminders, Unsubscribe } from "@/services/types";
import type { PermissionStatus } from "@/store/state";
import { toUtcDate, type ZonedTime } from "@/utils/date";

const CHANNEL_ID = "reminders";

/** Android shows no permission prompt until the app has a channel. Creating it again keeps the user's choices. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Morning and evening lines",
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
  });
}

/**
 * On iOS a DATE trigger is a countdown, whereas a CALENDAR trigger without a zone follows the wall clock. Android
 * rejects CALENDAR triggers.
 */
function createTrigger(time: ZonedTime): Notifications.NotificationTriggerInput {
  if (Platform.OS === "android") {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time.epochMs, channelId: CHANNEL_ID };
  }
  const wallClock = toUtcDate(time.date, time.time);
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: wallClock.getUTCFullYear(),
    month: wallClock.getUTCMonth() + 1,
    day: wallClock.getUTCDate(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return "granted";
  // Android 13 reports "denied" before the first prompt, and `granted` can be true with notifications switched off.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function requestPermission(): Promise<PermissionStatus> {
  await createAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status === "granted" ? "granted" : "denied";
}

async function getPendingIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function dismissDelivered(shouldDismiss: (body: string) => boolean): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const { body } = request.content;
    // Android's group summary has no body, and dismissing it would dismiss the whole group.
    if (body !== null && shouldDismiss(body)) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

function subscribeToTaps(listener: () => void): Unsubscribe {
  let lastTapKey: string | null = null;

  // The tap that launches the app can arrive both as the last response and as an event.
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const tapKey = `${notification.request.identifier} ${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceReminders(): Reminders {
  let hasChannel = false;

  // Without a handler, a reminder that fires while the app is in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, time, title, body) {
      if (!hasChannel) await createAndroidChannel();
      hasChannel = true;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: createTrigger(time),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    permission: getPermission,
    requestPermission,
    getPendingIds,
    dismissDelivered,
    subscribeToTaps,
  };
}
