import { type ReactNode, useState } from "react";

import type { TimePickerProps } from "@/services/types";

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  // The input's value is "" while one of its fields is cleared. That state stays local, since it is not a time.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <input
      type="time"
      required
      aria-label={label}
      className="dev-time-picker"
      value={isIncomplete ? "" : value}
      onBlur={() => setIsIncomplete(false)}
      onChange={({ target }) => {
        setIsIncomplete(target.value === "");
        if (target.value !== "") onChange(target.value);
      }}
    />
  );
}
