import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { RuntimeContext } from "@/hooks/use-runtime";
import type { Runtime } from "@/services/runtime";

const routes = require.context("../app");

/** The whole app. An entry mounts it with a started runtime that holds the entry's services. */
export function AppRoot({ runtime }: { readonly runtime: Runtime }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>
  );
}
