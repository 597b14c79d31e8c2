const APPLICATION_ID = "app.moonpress.mobile";

/** Everything that must match the developer accounts. The extensions' and the watch app's ids derive from these. */
export const IDENTIFIERS = {
  applicationId: APPLICATION_ID,
  appGroup: `group.${APPLICATION_ID}`,
  products: {
    monthly: "moonpress.premium.monthly",
    yearly: "moonpress.premium.yearly",
    lifetime: "moonpress.premium.lifetime",
  },
} as const;
