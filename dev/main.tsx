// Expo Router requires this import to come first.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// A static import would evaluate native modules in a browser, and DOM code on a phone.
if (Platform.OS === "web") {
  const { createBrowserApp } = require("./browser-app") as typeof import("./browser-app");
  registerRootComponent(createBrowserApp());
} else {
  const { createPhoneApp } = require("./phone-app") as typeof import("./phone-app");
  registerRootComponent(createPhoneApp());
}
