import type { ReactNode } from "react";

import { Button, Notice, Row, RowGroup } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { requestReminderPermission } from "@/services/publishing";
import { updateSettings } from "@/services/settings";

import { ScheduleRow } from "./schedule-row";

/** Shown while a reminder is on but cannot arrive. After a restore, the new phone may never have been asked. */
function PermissionNotice(): ReactNode {
  const runtime = useRuntime();
  const permission = useAppStore((state) => state.reminderPermission);
  const isAnyOn = useAppStore(({ settings }) => settings.morningOn || settings.eveningOn);

  if (!isAnyOn || permission === "granted") return null;
  if (permission === "undetermined") {
    return (
      <Notice message="Reminders need your permission before they can arrive.">
        <Button
          variant="secondary"
          label="Allow notifications"
          onPress={() => void requestReminderPermission(runtime)}
        />
      </Notice>
    );
  }
  return (
    <Notice
      isError
      message="Notifications are turned off for Moonpress, so no reminders will arrive. Allow them in your phone's settings."
    >
      <Button variant="secondary" label="Open settings" onPress={() => void runtime.services.system.openSettings()} />
    </Notice>
  );
}

export function ReminderSettings(): ReactNode {
  const runtime = useRuntime();
  const hideLockScreenText = useAppStore((state) => state.settings.hideLockScreenText);
  const requestPermission = (): void => void requestReminderPermission(runtime);
  return (
    <>
      <RowGroup title="Reminders" footer="Morning brings the day's line. Evening brings one more before sleep.">
        <ScheduleRow
          icon="sun"
          label="Morning"
          switchLabel="Morning reminder"
          timeLabel="Morning time"
          switchField="morningOn"
          timeField="morningTime"
          onEnable={requestPermission}
        />
        <ScheduleRow
          icon="bed"
          label="Evening"
          switchLabel="Evening reminder"
          timeLabel="Evening time"
          switchField="eveningOn"
          timeField="eveningTime"
          onEnable={requestPermission}
        />
        <Row
          icon="hidden"
          label="Hide my words"
          description="Reminders, the lock screen and the watch face show only the moon"
          isChecked={hideLockScreenText}
          onPress={() => updateSettings(runtime, { hideLockScreenText: !hideLockScreenText })}
        />
      </RowGroup>
      <PermissionNotice />
    </>
  );
}
