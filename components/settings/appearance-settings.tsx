import type { ReactNode } from "react";
import { Platform } from "react-native";

import { BackgroundChoices, ColorChoices, GuideChoices } from "@/components/premium/catalog-choices";
import { Card, Section } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { updateSettings } from "@/services/settings";
import { selectGuide } from "@/store/selectors";

/** Android closes an app whose icon changes, so the change waits until the app is in the background. */
const ICON_NOTE = Platform.OS === "android" ? "becomes your app icon once you leave the app" : "is also your app icon";

export function AppearanceSettings(): ReactNode {
  const runtime = useRuntime();
  const settings = useAppStore((state) => state.settings);
  const guide = useAppStore(selectGuide);
  return (
    <>
      <Section title="Colour">
        <Card className="p-2">
          <ColorChoices storedId={settings.colorId} onSelect={(colorId) => updateSettings(runtime, { colorId })} />
        </Card>
      </Section>
      <Section title="Guide" footer={`${guide.description}, ${guide.name} ${ICON_NOTE}.`}>
        <Card className="p-2">
          <GuideChoices storedId={settings.guideId} onSelect={(guideId) => updateSettings(runtime, { guideId })} />
        </Card>
      </Section>
      <Section title="Default background" footer="The paper that new notebooks start with.">
        <Card className="p-2">
          <BackgroundChoices
            storedId={settings.defaultBackground}
            onSelect={(defaultBackground) => updateSettings(runtime, { defaultBackground })}
          />
        </Card>
      </Section>
    </>
  );
}
