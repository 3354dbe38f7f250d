import { useSyncExternalStore } from 'react';

import type { DeviceState } from '../fakes/deviceStore';
import { getPreviewDevice } from './previewDevice';

type KeyOfType<Value> = {
  [Key in keyof DeviceState]: DeviceState[Key] extends Value ? Key : never;
}[keyof DeviceState];

interface ControlProps<Value> {
  label: string;
  stateKey: KeyOfType<Value>;
}

const device = getPreviewDevice();

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(device.subscribe, device.getState);
}

export function CheckboxControl({ label, stateKey }: ControlProps<boolean>) {
  const isChecked = useDeviceState()[stateKey];
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event =>
          device.setState({ [stateKey]: event.target.checked })
        }
      />
    </label>
  );
}

export function NumberControl({
  label,
  stateKey,
  step,
}: ControlProps<number> & { step: number }) {
  const value = useDeviceState()[stateKey];
  return (
    <label>
      {label}
      <input
        type="number"
        step={step}
        value={value}
        onChange={({ target }) =>
          Number.isFinite(target.valueAsNumber) &&
          device.setState({ [stateKey]: target.valueAsNumber })
        }
      />
    </label>
  );
}

export function SelectControl({
  label,
  stateKey,
  options,
}: ControlProps<string> & { options: readonly string[] }) {
  const value = useDeviceState()[stateKey];
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => device.setState({ [stateKey]: event.target.value })}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
