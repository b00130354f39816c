import { CARD_TYPES } from '@vigenta/core';
import { useEffect, useState, type ReactElement } from 'react';
import {
  getSimulatorState,
  onSimulatorChange,
  updateSimulatorState,
  type SimulatorState,
} from '../simulator';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

const CHECKBOXES = [
  { name: 'isAirplaneMode', label: 'Airplane mode' },
  { name: 'isStorageFull', label: 'Storage full' },
] as const;

const SELECTS = [
  {
    name: 'cameraFeed',
    label: 'Camera shows',
    options: ['webcam', ...CARD_TYPES, 'no_camera', 'camera_error'],
  },
  { name: 'camera', label: 'Camera permission', options: PERMISSION_STATUSES },
  { name: 'photos', label: 'Photos permission', options: PERMISSION_STATUSES },
  { name: 'notifications', label: 'Notifications permission', options: PERMISSION_STATUSES },
] as const;

export function DeviceSection(): ReactElement {
  const [state, setState] = useState(getSimulatorState);
  useEffect(() => onSimulatorChange(() => setState(getSimulatorState())), []);

  function applyChanges(changes: Partial<SimulatorState>): void {
    updateSimulatorState(changes);
    setState(getSimulatorState());
  }

  return (
    <section>
      <h2>Phone</h2>
      {CHECKBOXES.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={({ target }) => applyChanges({ [name]: target.checked })}
          />
        </label>
      ))}
      {SELECTS.map(({ name, label, options }) => (
        <label key={name}>
          {label}
          <select
            value={state[name]}
            onChange={({ target }) => applyChanges({ [name]: target.value })}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
