import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { advanceTimers, pressControl, renderApp, renderBoard } from "@/test/support/render-app";

test.each([
  ["/", "Shelf"],
  ["/today", "Today"],
  ["/almanac", "Almanac"],
  ["/seasons", "72 micro-seasons"],
  ["/fulfilled", "Fulfilled"],
  ["/affirmations", "Affirmations"],
  ["/review", "What came true"],
  ["/settings", "Settings"],
  ["/premium", "Moonpress Premium"],
  ["/privacy", "Privacy"],
  ["/notebook/deleted", "This notebook isn't here"],
  ["/unknown", "This page isn't here"],
])("%s shows the heading %s", async (url, heading) => {
  await renderApp(url);
  expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
});

test("a tap on a reminder opens Today from the board", async () => {
  const { runtime } = await renderBoard();
  act(() => runtime.services.reminders.tapNotification());
  await advanceTimers();
  expect(screen).toHavePathname("/today");
});

test("Today catches up on return from the background, where no timer ran", async () => {
  const runtime = await renderApp("/today", { time: "2025-04-08T10:00:00+09:00" });
  jest.spyOn(runtime.services.clock, "getEpochMs").mockReturnValue(Date.parse("2025-04-10T10:00:00+09:00"));
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
  await advanceTimers();
  expect(screen.getByText("Thursday 10 April")).toBeOnTheScreen();
});

test("changing the morning time reschedules the reminders", async () => {
  const runtime = await renderApp("/settings");
  await pressControl("Morning reminder", "switch");
  fireEvent(screen.getByLabelText("Morning time"), "change", "06:30");
  await advanceTimers(2000);
  const times = runtime.services.reminders.log.getState().scheduled.map(({ time }) => time.time);
  expect(new Set(times)).toEqual(new Set(["06:30"]));
});

test("with no ad network passed in, the Premium sheet does not mention ads", async () => {
  await renderApp("/premium");
  expect(screen.queryByText("No ads")).toBeNull();
});
