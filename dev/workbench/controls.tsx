import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { Switches, SwitchStore } from "../switches";

type SwitchName<Value> = { [Name in keyof Switches]: Switches[Name] extends Value ? Name : never }[keyof Switches];

export function Section({ title, children }: { readonly title: string; readonly children: ReactNode }): ReactNode {
  return (
    <section className="dev-section">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Field({ label, children }: { readonly label: string; readonly children: ReactNode }): ReactNode {
  return (
    <label className="dev-field">
      <span>{label}</span>
      {children}
    </label>
  );
}

interface ActionProps {
  readonly label: string;
  readonly isDisabled?: boolean;
  readonly isPrimary?: boolean;
  readonly onClick: () => void;
}

export function Action({ label, isDisabled = false, isPrimary = false, onClick }: ActionProps): ReactNode {
  return (
    <button type="button" className="dev-action" data-primary={isPrimary} disabled={isDisabled} onClick={onClick}>
      {label}
    </button>
  );
}

interface ToggleProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  return (
    <Field label={label}>
      <input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
    </Field>
  );
}

interface SwitchControlProps<Name> {
  readonly switches: SwitchStore;
  readonly name: Name;
  readonly label: string;
}

export function SwitchToggle({ switches, name, label }: SwitchControlProps<SwitchName<boolean>>): ReactNode {
  const isOn = useStore(switches, (state) => state[name]);
  return <Toggle label={label} isOn={isOn} onChange={(value) => switches.setState({ [name]: value })} />;
}

/** `options` maps each value of the switch to its label. */
export function SwitchSelect<Name extends SwitchName<string>>({
  switches,
  name,
  label,
  options,
}: SwitchControlProps<Name> & { readonly options: Record<Switches[Name], string> }): ReactNode {
  const selectedValue = useStore(switches, (state) => state[name]);
  return (
    <Field label={label}>
      <select value={selectedValue} onChange={({ target }) => switches.setState({ [name]: target.value })}>
        {Object.entries<string>(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </Field>
  );
}
