import "./frame.css";

import { Toaster } from "burnt/web";
import type { ReactNode } from "react";

import type { BrowserRuntime } from "../services";
import { ReminderBanner } from "./reminder-banner";

interface WorkbenchProps {
  readonly runtime: BrowserRuntime;
  readonly children: ReactNode;
}

/** The page around the app. CSS alone turns the full window into a phone frame, so a resize never remounts the app. */
export function Workbench({ runtime, children }: WorkbenchProps): ReactNode {
  return (
    <div className="dev-workbench">
      <div className="dev-phone">
        {children}
        <Toaster
          position="top-center"
          className="dev-toaster"
          toastOptions={{ unstyled: true, className: "dev-toast" }}
          visibleToasts={1}
        />
        <ReminderBanner runtime={runtime} />
      </div>
    </div>
  );
}
