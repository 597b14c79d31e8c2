// A strict fake of expo-notifications for the current `Platform.OS`, written from the package's types and native
// sources. It throws where a phone would silently drop or mistime a notification.
import { Platform } from "react-native";

import { getZonedTime, toUtcDate } from "@/utils/date";

export const SchedulableTriggerInputTypes = { CALENDAR: "calendar", DATE: "date" };
export const AndroidImportance = { HIGH: 6 };

const MAX_IOS_PENDING_COUNT = 64;

let system;

function assertRule(condition, message) {
  if (!condition) throw new Error(`${Platform.OS}: ${message}`);
}

function isDue(trigger) {
  const now = getZonedTime(system.clock.getEpochMs(), system.clock.getTimeZone());
  if (trigger.type === "date") return Number(trigger.date) <= now.epochMs;
  const { year, month, day, hour, minute } = trigger;
  return Date.UTC(year, month - 1, day, hour, minute) <= toUtcDate(now.date, now.time).getTime();
}

function deliverDueRequests() {
  for (const request of system.pending.values()) {
    if (!isDue(request.trigger)) continue;
    system.pending.delete(request.identifier);
    system.presented.set(request.identifier, { date: system.clock.getEpochMs(), request });
  }
}

function validateIosRequest({ identifier, trigger }) {
  const { type, year, month, day, hour, minute, repeats, timezone } = trigger;
  assertRule(type === "calendar", `trigger type ${type} does not follow the wall clock`);
  assertRule([year, month, day, hour, minute].every(Number.isInteger), "a dated trigger requires year to minute");
  assertRule(month >= 1 && month <= 12, `month ${month} is outside 1 to 12`);
  assertRule(!repeats, "a repeating trigger repeats one text");
  assertRule(timezone === undefined, `timezone ${timezone} stops the trigger from following the device's zone`);
  assertRule(
    system.pending.has(identifier) || system.pending.size < MAX_IOS_PENDING_COUNT,
    `request ${identifier} exceeds ${MAX_IOS_PENDING_COUNT} pending requests`,
  );
}

function validateAndroidRequest({ trigger }) {
  assertRule(trigger.type === "date", `trigger type ${trigger.type} is not supported`);
  assertRule(system.channelIds.has(trigger.channelId), `channel ${trigger.channelId} does not exist`);
}

/** Resets the fake to a fresh install, and returns its mutable state. */
export function resetNotificationSystem(clock) {
  system = {
    clock,
    permission: "undetermined",
    promptAnswer: "granted",
    channelIds: new Set(),
    pending: new Map(),
    presented: new Map(),
    handler: null,
    lastResponse: null,
    responseListeners: new Set(),
  };
  clock.subscribe(deliverDueRequests);
  return system;
}

/** Reports a tap on the most recently delivered notification. */
export function tapLastNotification() {
  const notification = [...system.presented.values()].at(-1);
  assertRule(notification !== undefined, "no notification has been delivered");
  const response = { notification, actionIdentifier: "expo.modules.notifications.actions.DEFAULT" };
  system.lastResponse = response;
  system.responseListeners.forEach((listener) => listener(response));
}

export async function getPermissionsAsync() {
  const { permission } = system;
  // Android 13 reports "denied" whenever notifications are disabled, which they are before the first prompt.
  const status = Platform.OS === "android" && permission === "undetermined" ? "denied" : permission;
  return { status, granted: permission === "granted", canAskAgain: permission !== "denied", expires: "never" };
}

export async function requestPermissionsAsync(options) {
  if (Platform.OS === "android") assertRule(system.channelIds.size > 0, "the permission prompt requires a channel");
  else assertRule(options === undefined || options.ios?.allowAlert, "options.ios.allowAlert is required for banners");
  if (system.permission === "undetermined") system.permission = system.promptAnswer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(channelId, { name, importance }) {
  assertRule(Platform.OS === "android", "channels are not supported");
  assertRule(name && importance, `channel ${channelId} requires name and importance`);
  system.channelIds.add(channelId);
}

export async function scheduleNotificationAsync(request) {
  assertRule(system.permission === "granted", `permission is ${system.permission}`);
  assertRule(request.identifier, "a request without an identifier cannot be replaced");
  if (Platform.OS === "android") validateAndroidRequest(request);
  else validateIosRequest(request);
  assertRule(!isDue(request.trigger), `the trigger of ${request.identifier} is in the past`);
  system.pending.set(request.identifier, request);
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  system.pending.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return [...system.pending.values()];
}

export async function getPresentedNotificationsAsync() {
  return [...system.presented.values()];
}

export async function dismissNotificationAsync(identifier) {
  system.presented.delete(identifier);
}

export function setNotificationHandler(handler) {
  system.handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  system.responseListeners.add(listener);
  return { remove: () => system.responseListeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return system.lastResponse;
}

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}
