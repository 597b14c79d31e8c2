import type { ReactNode } from "react";

import { Row, RowGroup } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { requestReminderPermission } from "@/services/publishing";
import { updateSettings } from "@/services/settings";

import { PermissionNotice } from "./permission-notice";
import { ScheduleRow } from "./schedule-row";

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
