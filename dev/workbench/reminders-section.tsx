import type { ReactNode } from "react";
import { useStore } from "zustand";

import { formatDate } from "@/utils/date-format";

import type { BrowserRuntime } from "../services";
import { Action, Section, SwitchSelect } from "./controls";

const PERMISSION_OPTIONS = { undetermined: "Not asked yet", granted: "Allowed", denied: "Refused" };
const PROMPT_OPTIONS = { granted: "Allow", denied: "Refuse" };

export function RemindersSection({ runtime }: { readonly runtime: BrowserRuntime }): ReactNode {
  const { switches, reminders, system } = runtime.services;
  const scheduled = useStore(reminders.log, (log) => log.scheduled);
  const [nextReminder] = scheduled;
  const locale = system.getLocale();

  return (
    <Section title="Notifications">
      <SwitchSelect switches={switches} name="reminderPermission" label="Permission" options={PERMISSION_OPTIONS} />
      <SwitchSelect switches={switches} name="reminderPromptAnswer" label="When asked" options={PROMPT_OPTIONS} />
      {nextReminder === undefined ? (
        <p className="dev-note">Nothing is scheduled.</p>
      ) : (
        <>
          <ol className="dev-schedule" aria-label="Scheduled notifications" tabIndex={0}>
            {scheduled.map(({ id, time, body }) => (
              <li key={id}>
                <time>
                  {formatDate(time.date, locale, "dayMonth")}, {time.time}
                </time>
                <span title={body}>{body}</span>
              </li>
            ))}
          </ol>
          <div className="dev-actions">
            <Action
              label={`Deliver the first of ${scheduled.length}`}
              onClick={() => window.moonpress.setClock(nextReminder.time.epochMs)}
            />
          </div>
        </>
      )}
    </Section>
  );
}
