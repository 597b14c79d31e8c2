import type { ComponentType, ReactNode } from "react";

import { AppRoot } from "@/components/app-root";
import { startRuntime } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";

import { createDevApi } from "./dev-api";
import { createBrowserServices } from "./services";
import { installTouchBehavior } from "./touch-behavior";
import { Workbench } from "./workbench/workbench";

/** Leaves the network to the first screen. */
const PRELOAD_DELAY_MS = 1000;

function preloadAssets(): void {
  import("./preload-assets")
    .then(({ preloadBundledAssets }) => preloadBundledAssets())
    .catch((error: unknown) => console.warn("preloadBundledAssets failed", error));
}

/** Starts the runtime on the browser's stand-ins, and returns the app inside the workbench. */
export function createBrowserApp(): ComponentType {
  const services = createBrowserServices();
  const runtime = { ...createRuntime(services), services };
  startRuntime(runtime);
  window.moonpress = createDevApi(runtime);
  installTouchBehavior();
  void window.moonpress.waitUntilLoaded().then(() => setTimeout(preloadAssets, PRELOAD_DELAY_MS));

  return function BrowserApp(): ReactNode {
    return (
      <Workbench runtime={runtime}>
        <AppRoot runtime={runtime} />
      </Workbench>
    );
  };
}
