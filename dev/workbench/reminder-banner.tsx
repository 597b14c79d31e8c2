import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { BrowserRuntime } from "../services";
import { getAppIconUri } from "../stand-ins/system";

/** Shows the latest delivered reminder as a phone's notification, until it is tapped or dismissed. */
export function ReminderBanner({ runtime }: { readonly runtime: BrowserRuntime }): ReactNode {
  const { reminders, system } = runtime.services;
  const reminder = useStore(reminders.log, ({ delivered }) => delivered.at(-1));
  const guideId = useStore(system.appIcon);
  if (reminder === undefined) return null;

  function dismissReminders(): void {
    void reminders.dismissDelivered(() => true);
  }

  function openReminder(): void {
    dismissReminders();
    reminders.tapNotification();
  }

  return (
    <div role="alert" className="dev-reminder" data-testid="reminder-banner">
      <button type="button" className="dev-reminder-content" onClick={openReminder}>
        <img alt="" src={getAppIconUri(guideId)} />
        <span>
          <strong>{reminder.title}</strong> <span>{reminder.body}</span>
        </span>
      </button>
      <button type="button" aria-label="Clear notification" className="dev-reminder-clear" onClick={dismissReminders}>
        ×
      </button>
    </div>
  );
}
