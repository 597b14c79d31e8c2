import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { IDENTIFIERS } from "@/data/identifiers";
import { readClock } from "@/services/runtime";
import type { Widgets } from "@/services/types";
import { parseWidgetPayload, selectWidgetContent, type WidgetPayload } from "@/utils/widgets/payload";

import { deviceClock } from "../clock";
import { renderAndroidLayout } from "./android-layout";

const PAYLOAD_KEY = "android-widget-payload";

function renderCurrentDay(payload: WidgetPayload | null, widget: WidgetInfo): WidgetRepresentation {
  return renderAndroidLayout(selectWidgetContent(payload, readClock(deviceClock).date), widget);
}

/** Android runs the task when a widget is added or resized, and at each periodic update. */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const json = await AsyncStorage.getItem(PAYLOAD_KEY);
    const payload = json === null ? null : parseWidgetPayload(JSON.parse(json));
    renderWidget(renderCurrentDay(payload, widgetInfo));
  });
}

export const androidWidget: Widgets = {
  async publish(payload) {
    await AsyncStorage.setItem(PAYLOAD_KEY, JSON.stringify(payload));
    await requestWidgetUpdate({
      widgetName: IDENTIFIERS.widgets.homeScreen,
      renderWidget: (widget) => renderCurrentDay(payload, widget),
    });
  },
};
