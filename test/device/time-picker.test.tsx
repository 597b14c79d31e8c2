import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DeviceTimePicker } from "@/device/time-picker";
import { RuntimeContext } from "@/hooks/use-runtime";
import { createTestRuntime } from "@/test/support/test-runtime";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("uniwind", () => ({ useCSSVariable: () => "#a8483a" }));

/** Returns the props that the system's picker receives. */
function openPicker(onChange) {
  render(
    <RuntimeContext value={createTestRuntime()}>
      <DeviceTimePicker label="Morning time" value="07:00" onChange={onChange} />
    </RuntimeContext>,
  );
  if (Platform.OS === "ios") return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole("button", { name: "Morning time" }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("the picker starts at the stored time, whatever the device's zone", () => {
  expect(openPicker(jest.fn())).toMatchObject({
    mode: "time",
    timeZoneName: "UTC",
    value: new Date("2000-01-01T07:00Z"),
  });
});

test("a picked time is reported as HH:mm", () => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange({}, new Date("2000-01-01T21:05Z"));
  expect(onChange).toHaveBeenCalledWith("21:05");
});
