// Expo Router requires this import to come first.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { createElement, type ReactNode } from "react";

import { AppRoot } from "@/components/app-root";
import { createDeviceServices } from "@/device/services";
import { registerWidgetTask } from "@/device/widgets";
import { startRuntime } from "@/services/lifecycle";
import { createRuntime, type Runtime } from "@/services/runtime";

let runtime: Runtime | undefined;

/** The runtime starts at the first render, because Android also evaluates this file for the widget's headless task. */
function getStartedRuntime(): Runtime {
  if (runtime === undefined) {
    runtime = createRuntime(createDeviceServices());
    startRuntime(runtime);
  }
  return runtime;
}

function App(): ReactNode {
  return createElement(AppRoot, { runtime: getStartedRuntime() });
}

registerWidgetTask();
registerRootComponent(App);
