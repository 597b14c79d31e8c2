// Expo Router requires this import to come first.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { createElement, type ReactNode } from "react";

import { AppRoot } from "@/components/app-root";
import { createDeviceServices } from "@/device/services";
import { startRuntime } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";

const runtime = createRuntime(createDeviceServices());
startRuntime(runtime);

function App(): ReactNode {
  return createElement(AppRoot, { runtime });
}

registerRootComponent(App);
