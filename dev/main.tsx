// Fast Refresh in a browser requires this to be the first import.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { AppRoot } from "@/components/app-root";
import { startRuntime } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";

// Each branch uses `require`, because a static import would evaluate native modules in a browser and DOM code on a phone.
if (Platform.OS === "web") {
  const { createBrowserServices } = require("./services") as typeof import("./services");
  const { createDevApi } = require("./dev-api") as typeof import("./dev-api");
  const { Workbench } = require("./workbench/workbench") as typeof import("./workbench/workbench");

  const services = createBrowserServices();
  const runtime = { ...createRuntime(services), services };
  startRuntime(runtime);
  window.moonpress = createDevApi(runtime);
  registerRootComponent(() => (
    <Workbench runtime={runtime}>
      <AppRoot runtime={runtime} />
    </Workbench>
  ));
} else {
  const { createPhoneServices } = require("./phone-services") as typeof import("./phone-services");

  const runtime = createRuntime(createPhoneServices());
  startRuntime(runtime);
  registerRootComponent(() => <AppRoot runtime={runtime} />);
}
