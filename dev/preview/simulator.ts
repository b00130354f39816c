import type { CardType } from '@vigenta/core';
import type { PermissionName, PermissionStatus } from '../../src/device/permissions';
import type { Unsubscribe } from '../../src/device/subscription';
import type { CameraFailure } from '../../src/device/views';

export const SIMULATOR_STORAGE_KEY = 'simulator';

/** The state of the simulated phone. The panel and the phone's frame share it through localStorage. */
export interface SimulatorState extends Record<PermissionName, PermissionStatus> {
  isAirplaneMode: boolean;
  isStorageFull: boolean;
  clockOffsetMs: number;
  fontScale: number;
  cameraFeed: 'webcam' | CardType | CameraFailure;
}

const DEFAULT_STATE: SimulatorState = {
  isAirplaneMode: false,
  isStorageFull: false,
  clockOffsetMs: 0,
  fontScale: 1,
  cameraFeed: 'webcam',
  camera: 'undetermined',
  photos: 'undetermined',
  notifications: 'undetermined',
};

export function getSimulatorState(): SimulatorState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(SIMULATOR_STORAGE_KEY) ?? '{}') };
}

export function updateSimulatorState(changes: Partial<SimulatorState>): void {
  localStorage.setItem(
    SIMULATOR_STORAGE_KEY,
    JSON.stringify({ ...getSimulatorState(), ...changes }),
  );
}

/** Fires for changes made by another frame. */
export function onSimulatorChange(listener: () => void): Unsubscribe {
  function handleStorageEvent({ key }: StorageEvent): void {
    if (key === SIMULATOR_STORAGE_KEY) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
