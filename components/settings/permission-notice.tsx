import type { ReactNode } from "react";

import { Button, Notice } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { requestReminderPermission } from "@/services/publishing";

/** Shown while a reminder is on but cannot arrive. After a restore, the new phone may never have been asked. */
export function PermissionNotice(): ReactNode {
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
