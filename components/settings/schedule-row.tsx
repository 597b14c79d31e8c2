import type { ReactNode } from "react";

import { type IconName, PressTarget, Row } from "@/components/ui";
import { SwitchIndicator } from "@/components/ui/switch-indicator";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { updateSettings } from "@/services/settings";

interface ScheduleRowProps {
  readonly icon: IconName;
  /** The short label shown in the row. */
  readonly label: string;
  readonly switchLabel: string;
  readonly timeLabel: string;
  readonly switchField: "morningOn" | "eveningOn" | "nightOn";
  readonly timeField: "morningTime" | "eveningTime" | "nightStart";
  readonly onEnable?: () => void;
}

/** A setting that has a time of day and an on/off switch. */
export function ScheduleRow({
  icon,
  label,
  switchLabel,
  timeLabel,
  switchField,
  timeField,
  onEnable,
}: ScheduleRowProps): ReactNode {
  const runtime = useRuntime();
  const { TimePicker } = runtime.services;
  const isOn = useAppStore((state) => state.settings[switchField]);
  const time = useAppStore((state) => state.settings[timeField]);

  const handleToggle = (): void => {
    updateSettings(runtime, { [switchField]: !isOn });
    if (!isOn) onEnable?.();
  };

  return (
    <Row
      icon={icon}
      label={label}
      trailing={
        <PressTarget
          role="switch"
          aria-label={switchLabel}
          aria-checked={isOn}
          onPress={handleToggle}
          className="justify-center"
        >
          <SwitchIndicator isOn={isOn} />
        </PressTarget>
      }
    >
      <TimePicker
        label={timeLabel}
        value={time}
        onChange={(value) => updateSettings(runtime, { [timeField]: value })}
      />
    </Row>
  );
}
