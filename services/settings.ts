import type { Settings } from "@/utils/records/schema";

import type { Runtime } from "./runtime";

export function updateSettings({ store }: Runtime, fields: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...fields } }));
}
