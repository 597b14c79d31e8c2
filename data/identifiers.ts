const APPLICATION_ID = "app.moonpress.mobile";

/** What the developer accounts, the native projects and the JavaScript must agree on. Other ids derive from these. */
export const IDENTIFIERS = {
  applicationId: APPLICATION_ID,
  /** targets/_shared/WatchTimeline.swift derives the same name from the bundle identifier. */
  appGroup: `group.${APPLICATION_ID}`,
  scheme: "moonpress",
  widgets: { homeScreen: "HomeScreenLine", lockScreen: "LockScreenLine" },
  appIcons: { rabbit: "Rabbit", fox: "Fox", owl: "Owl", cat: "Cat" },
  products: {
    monthly: "moonpress.premium.monthly",
    yearly: "moonpress.premium.yearly",
    lifetime: "moonpress.premium.lifetime",
  },
} as const;
