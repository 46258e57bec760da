import { CALL_MODES, type CallGate } from '../fakes/CallGate';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function CheckboxControl({
  label,
  value,
  onChange,
}: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function SelectControl<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option} value={option} label={option} />
        ))}
      </select>
    </label>
  );
}

export function GateControl({
  label,
  gate,
}: {
  label: string;
  gate: CallGate;
}) {
  return (
    <SelectControl
      label={label}
      value={gate.mode}
      options={CALL_MODES}
      onChange={mode => gate.setMode(mode)}
    />
  );
}
