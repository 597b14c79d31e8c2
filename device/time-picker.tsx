import DateTimePicker, { type BaseProps, DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { PressTarget } from "@/components/ui/press-target";
import { getUniwindTheme, useThemeColor, useThemeMode } from "@/hooks/use-theme";
import { useLocale } from "@/hooks/use-today";
import type { TimePickerProps } from "@/services/types";
import { getZonedTime, toUtcDate } from "@/utils/date";
import { formatTime } from "@/utils/date-format";

/** The pickers exchange instants. In UTC, no offset transition or cached zone can shift the time. */
const PICKER_TIME_ZONE = "UTC";
const PICKER_DATE = "2000-01-01";

function getPickerProps({ value, onChange }: TimePickerProps): BaseProps {
  return {
    value: toUtcDate(PICKER_DATE, value),
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event, date) => onChange(getZonedTime(date.getTime(), PICKER_TIME_ZONE).time),
  };
}

function IosTimePicker(props: TimePickerProps): ReactNode {
  const accentColor = useThemeColor("primary");
  const themeMode = useThemeMode();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      mode="time"
      display="compact"
      accessibilityLabel={props.label}
      accentColor={accentColor}
      themeVariant={getUniwindTheme(themeMode)}
    />
  );
}

function AndroidTimePicker(props: TimePickerProps): ReactNode {
  const locale = useLocale();
  const formattedTime = formatTime(props.value, locale);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...getPickerProps(props),
      mode: "time",
      is24Hour: locale.uses24HourClock ?? undefined,
    });
  }

  return (
    <PressTarget
      aria-label={props.label}
      aria-valuetext={formattedTime}
      className="items-center justify-center rounded-full bg-muted px-4"
      onPress={openDialog}
    >
      <AppText>{formattedTime}</AppText>
    </PressTarget>
  );
}

export const DeviceTimePicker = Platform.OS === "android" ? AndroidTimePicker : IosTimePicker;
