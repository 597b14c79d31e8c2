/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "watch-widget",
  name: "MoonpressComplication",
  displayName: config.name,
  bundleIdentifier: ".watchkitapp.linecomplication",
  deploymentTarget: "10.0",
  entitlements: { ...config.ios.entitlements },
});
