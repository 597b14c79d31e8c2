import { getCalendars } from "expo-localization";

import { deviceClock } from "@/device/clock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: new Date("2025-04-08T19:59:42.500Z") }));

test("ticks at the start of each minute until unsubscribed", () => {
  const tickTimes = [];
  const unsubscribe = deviceClock.subscribe(() => tickTimes.push(new Date(deviceClock.getEpochMs()).toISOString()));
  jest.advanceTimersByTime(120_000);
  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(tickTimes).toEqual(["2025-04-08T20:00:00.000Z", "2025-04-08T20:01:00.000Z"]);
});

test("reads the system's zone on every call", () => {
  getCalendars.mockReturnValueOnce([{ timeZone: "Asia/Tokyo" }]).mockReturnValueOnce([{ timeZone: "Europe/London" }]);

  expect([deviceClock.getTimeZone(), deviceClock.getTimeZone()]).toEqual(["Asia/Tokyo", "Europe/London"]);
});
