import { Asset } from "expo-asset";
import { createStore, type StoreApi } from "zustand/vanilla";

import catIcon from "@/assets/icons/cat.png";
import foxIcon from "@/assets/icons/fox.png";
import owlIcon from "@/assets/icons/owl.png";
import rabbitIcon from "@/assets/icons/rabbit.png";
import { type GuideId, GUIDES } from "@/data/guides";
import type { Feedback, System } from "@/services/types";

const APP_ICONS: Record<GuideId, number> = { rabbit: rabbitIcon, fox: foxIcon, owl: owlIcon, cat: catIcon };

export interface BrowserSystem extends System {
  readonly appIcon: StoreApi<GuideId>;
}

export function getAppIconUri(guideId: GuideId): string {
  return Asset.fromModule(APP_ICONS[guideId]).uri;
}

/** The favicon replaces the app icon. */
export function createBrowserSystem(feedback: Feedback): BrowserSystem {
  const { baseName, region = null } = new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale);
  const locale = { languageTag: baseName, regionCode: region, uses24HourClock: null };
  const appIcon = createStore<GuideId>(() => GUIDES[0].id);
  const favicon = Object.assign(document.createElement("link"), {
    rel: "icon",
    href: getAppIconUri(appIcon.getState()),
  });
  document.head.append(favicon);

  return {
    appIcon,
    getLocale: () => locale,
    openSettings: async () => feedback.showToast("On a phone, this opens the system settings."),
    async setAppIcon(guideId) {
      if (guideId === appIcon.getState()) return;
      appIcon.setState(guideId);
      favicon.href = getAppIconUri(guideId);
    },
  };
}
