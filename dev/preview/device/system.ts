import { createEmitter } from '../../../src/device/subscription';
import type { AppLifecycle, Clock, Locale, Network } from '../../../src/device/system';
import { getSimulatorState, onSimulatorChange } from '../simulator';

const MINUTE_MS = 60_000;

const foregroundChanges = createEmitter();
const networkChanges = createEmitter();
const ticks = createEmitter();

export const clock: Clock = {
  now: () => new Date(Date.now() + getSimulatorState().clockOffsetMs),
  onTick: ticks.subscribe,
};

export const network: Network = {
  isConnected: () => navigator.onLine && !getSimulatorState().isAirplaneMode,
  onChange: networkChanges.subscribe,
};

export const lifecycle: AppLifecycle = {
  isForeground: () => document.visibilityState === 'visible',
  onChange: foregroundChanges.subscribe,
};

export const locale: Locale = {
  getLanguage: () => (navigator.language.startsWith('en') ? 'en' : 'es'),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

window.addEventListener('online', () => networkChanges.emit());
window.addEventListener('offline', () => networkChanges.emit());
document.addEventListener('visibilitychange', () => foregroundChanges.emit());
foregroundChanges.subscribe(() => ticks.emit());

// On a phone, changing a permission or the date takes a visit to the system's settings.
let previousState = getSimulatorState();
onSimulatorChange(() => {
  const state = getSimulatorState();
  const emitter =
    state.isAirplaneMode === previousState.isAirplaneMode ? foregroundChanges : networkChanges;
  previousState = state;
  emitter.emit();
});

const getCurrentMinute = (): number => Math.floor(clock.now().getTime() / MINUTE_MS);
let previousMinute = getCurrentMinute();
setInterval(() => {
  if (getCurrentMinute() === previousMinute) return;
  previousMinute = getCurrentMinute();
  ticks.emit();
}, 1000);
