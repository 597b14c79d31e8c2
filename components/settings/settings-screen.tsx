import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { BackupSettingsGroup } from "@/components/backup/backup-settings-group";
import { Row, RowGroup, ScrollScreen, TabHeader } from "@/components/ui";
import { useRuntime } from "@/hooks/use-runtime";
import { useHemisphere, useLocale } from "@/hooks/use-today";
import { updateSettings } from "@/services/settings";
import { NIGHT_END } from "@/utils/almanac/night";
import { formatTime } from "@/utils/date-format";

import { AppearanceSettings } from "./appearance-settings";
import { PremiumSettings } from "./premium-settings";
import { ReminderSettings } from "./reminder-settings";
import { ScheduleRow } from "./schedule-row";

function NightSettings(): ReactNode {
  const runtime = useRuntime();
  const locale = useLocale();
  const isSouth = useHemisphere() === "south";
  return (
    <RowGroup
      title="Night and moon"
      footer={`At night the paper turns indigo, until ${formatTime(NIGHT_END, locale)}.`}
    >
      <ScheduleRow
        icon="moon"
        label="Night"
        switchLabel="Night theme"
        timeLabel="Night start"
        switchField="nightOn"
        timeField="nightStart"
      />
      <Row
        icon="globe"
        label="Southern hemisphere"
        description="Mirrors the moon"
        isChecked={isSouth}
        onPress={() => updateSettings(runtime, { hemisphere: isSouth ? "north" : "south" })}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <ScrollScreen>
      <TabHeader title="Settings" />
      <PremiumSettings />
      <ReminderSettings />
      <NightSettings />
      <AppearanceSettings />
      <BackupSettingsGroup />
      <RowGroup title="About">
        <Row icon="grid" label="Adding widgets" hasChevron onPress={() => router.navigate("/widgets")} />
        <Row icon="shield" label="Privacy" hasChevron onPress={() => router.navigate("/privacy")} />
        <Row icon="document" label="Terms of use" hasChevron onPress={() => router.navigate("/terms")} />
        <Row icon="info" label="Version">
          {Constants.expoConfig?.version}
        </Row>
      </RowGroup>
    </ScrollScreen>
  );
}
