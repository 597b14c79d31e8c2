import type { ReactNode } from "react";
import { ScopedTheme } from "uniwind";

import { getUniwindTheme, ThemeModeContext, useThemeMode } from "@/hooks/use-theme";

interface SkyScopeProps {
  readonly isEnabled: boolean;
  readonly children: ReactNode;
}

/** Draws `children` under the night sky whatever the hour. Toggling `isEnabled` does not remount them. */
export function SkyScope({ isEnabled, children }: SkyScopeProps): ReactNode {
  const appMode = useThemeMode();
  const mode = isEnabled ? "sky" : appMode;
  return (
    <ThemeModeContext value={mode}>
      <ScopedTheme theme={getUniwindTheme(mode)}>{children}</ScopedTheme>
    </ThemeModeContext>
  );
}
