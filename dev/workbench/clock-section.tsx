import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { getNextMoonDate } from "@/utils/almanac/moon";
import { addDays, type LocalDate, type LocalTime, resolveLocalTime } from "@/utils/date";

import type { BrowserRuntime } from "../services";
import { Action, Field, Section } from "./controls";

const TIME_ZONES = Intl.supportedValuesOf("timeZone");
const DAY_TIME = "09:00";
const NIGHT_TIME = "21:00";

export function ClockSection({ runtime }: { readonly runtime: BrowserRuntime }): ReactNode {
  const { switches } = runtime.services;
  const { date, time, timeZone } = useStore(runtime.store, (state) => state.now);
  const selectedTimeZone = useStore(switches, (state) => state.timeZone);
  // The input's value while it is incomplete or out of range, as a half-typed year is.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);

  function setLocalTime(nextDate: LocalDate, nextTime: LocalTime): void {
    window.moonpress.setClock(resolveLocalTime(nextDate, nextTime, timeZone).epochMs);
  }

  function handleInput({ value, validity }: HTMLInputElement): void {
    setInvalidValue(validity.valid ? null : value);
    if (validity.valid) setLocalTime(value.slice(0, 10), value.slice(11, 16));
  }

  return (
    <Section title="Clock">
      <Field label="Local time">
        <input
          type="datetime-local"
          required
          min="1970-01-02T00:00"
          max="2199-12-31T23:59"
          value={invalidValue ?? `${date}T${time}`}
          onChange={({ target }) => handleInput(target)}
          onBlur={() => setInvalidValue(null)}
        />
      </Field>
      <Field label="Zone">
        <select
          value={selectedTimeZone ?? ""}
          onChange={({ target }) => switches.setState({ timeZone: target.value || null })}
        >
          <option value="">Same as the browser</option>
          {TIME_ZONES.map((zone) => (
            <option key={zone}>{zone}</option>
          ))}
        </select>
      </Field>
      <div className="dev-actions">
        <Action label={DAY_TIME} onClick={() => setLocalTime(date, DAY_TIME)} />
        <Action label={NIGHT_TIME} onClick={() => setLocalTime(date, NIGHT_TIME)} />
        <Action label="+1 day" onClick={() => setLocalTime(addDays(date, 1), time)} />
        <Action label="Real time" onClick={() => switches.setState({ clockOffsetMs: 0, timeZone: null })} />
      </div>
      <div className="dev-actions">
        <Action
          label="Moon: next new"
          onClick={() => setLocalTime(getNextMoonDate("new", date, timeZone), NIGHT_TIME)}
        />
        <Action
          label="Moon: next full"
          onClick={() => setLocalTime(getNextMoonDate("full", date, timeZone), NIGHT_TIME)}
        />
      </div>
    </Section>
  );
}
