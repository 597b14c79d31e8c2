import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { BrowserRuntime } from "../services";
import { getAppIconUri } from "../stand-ins/system";
import { ClockSection } from "./clock-section";
import { Action, Section, SwitchToggle } from "./controls";
import { DataSection } from "./data-section";
import { RemindersSection } from "./reminders-section";
import { StoreSection } from "./store-section";
import { WidgetsSection } from "./widgets-section";

/** The workbench's controls. No accessible name here contains one of the app's, so a locator never matches both. */
export function Panel({ runtime }: { readonly runtime: BrowserRuntime }): ReactNode {
  const { switches, system } = runtime.services;
  const guideId = useStore(system.appIcon);

  return (
    <aside className="dev-panel" aria-label="Workbench">
      <header>
        <img alt={`App icon: ${guideId}`} src={getAppIconUri(guideId)} />
        <div>
          <h1>Workbench</h1>
          <p>The simulated phone around the app. None of this ships.</p>
        </div>
        <Action label="Relaunch" onClick={() => location.reload()} />
      </header>
      <div className="dev-columns">
        <div>
          <DataSection runtime={runtime} />
          <ClockSection runtime={runtime} />
          <StoreSection runtime={runtime} />
          <Section title="Reversible faults">
            <SwitchToggle switches={switches} name="isDiskFull" label="Fill the disk" />
            <SwitchToggle switches={switches} name="isPhotoAccessDenied" label="Refuse the camera roll" />
            <SwitchToggle switches={switches} name="arePhotoFilesMissing" label="Hide the image files" />
            <SwitchToggle switches={switches} name="isStorageDamaged" label="Corrupt reads at launch" />
          </Section>
        </div>
        <div>
          <WidgetsSection runtime={runtime} />
          <RemindersSection runtime={runtime} />
        </div>
      </div>
    </aside>
  );
}
