import "./frame.css";
import "./panel.css";

import { Toaster } from "burnt/web";
import { lazy, type ReactNode, Suspense, useSyncExternalStore } from "react";

import type { BrowserRuntime } from "../services";
import { ReminderBanner } from "./reminder-banner";

/** Equal to the media query in frame.css. */
const WIDE_WINDOW_QUERY = matchMedia("(min-width: 1040px)");

/** A separate chunk, which keeps the panel off the app's cold start. */
const LazyPanel = lazy(async () => ({ default: (await import("./panel")).Panel }));

function subscribeToWideWindow(listener: () => void): () => void {
  WIDE_WINDOW_QUERY.addEventListener("change", listener);
  return () => WIDE_WINDOW_QUERY.removeEventListener("change", listener);
}

interface WorkbenchProps {
  readonly runtime: BrowserRuntime;
  readonly children: ReactNode;
}

/** The page around the app. CSS alone turns the full window into a phone frame, so a resize never remounts the app. */
export function Workbench({ runtime, children }: WorkbenchProps): ReactNode {
  const isWideWindow = useSyncExternalStore(subscribeToWideWindow, () => WIDE_WINDOW_QUERY.matches);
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
      {isWideWindow && (
        <Suspense fallback={<div className="dev-panel" />}>
          <LazyPanel runtime={runtime} />
        </Suspense>
      )}
    </div>
  );
}
