import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { View } from "react-native";

import { RuntimeContext } from "@/hooks/use-runtime";
import { startRuntime } from "@/services/lifecycle";

import { createPickedPhoto } from "./memory-services";
import { createTestRuntime } from "./test-runtime";

/** Every view reports this size. On it, the page is drawn at one point per page unit, 10 points from the left. */
const VIEW_SIZE = { width: 620, height: 1000 };
Object.assign(View.prototype, {
  getBoundingClientRect: () => VIEW_SIZE,
  measureLayout: (_ancestor, onSuccess) => onSuccess(0, 0, VIEW_SIZE.width, VIEW_SIZE.height),
});

let stopRuntime;
afterEach(() => stopRuntime?.());

export async function advanceTimers(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} });
  await advanceTimers();
}

/** Launches the whole app at `initialUrl` on in-memory services, and returns its runtime. */
export async function renderApp(initialUrl = "/", options = {}) {
  jest.useFakeTimers();
  const runtime = createTestRuntime({ ...options, state: { loadStatus: "loading" } });
  stopRuntime = startRuntime(runtime);
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await advanceTimers();
  return runtime;
}

/** Launches the app and goes, as a user would, to a new notebook with one photo. */
export async function renderBoard() {
  const runtime = await renderApp();
  await pressControl("New notebook");
  fireEvent.changeText(screen.getByLabelText("Title"), "This year");
  await pressControl("Create");
  runtime.services.photoPicker.selection.push(createPickedPhoto());
  await pressControl("Add photo");
  await advanceTimers();
  const [photo] = runtime.store.getState().records.items.values();
  return { runtime, photo };
}

export async function performPhotoAction(actionName) {
  fireEvent(screen.getByTestId("item-photo"), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTimers();
}
