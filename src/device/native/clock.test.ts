import { AppState } from 'react-native';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { clock } from './clock';

vi.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: vi.fn(() => ({ remove: vi.fn() })) },
}));

function changeAppState(state) {
  AppState.currentState = state;
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(state);
}

describe('clock.onTick', () => {
  const listener = vi.fn();
  let unsubscribe;

  beforeEach(() => {
    vi.useFakeTimers({ now: new Date('2027-03-05T23:59:45Z') });
    listener.mockClear();
    unsubscribe = clock.onTick(listener);
  });

  afterEach(() => {
    unsubscribe();
    vi.useRealTimers();
  });

  it('fires at each minute boundary', () => {
    vi.advanceTimersByTime(15_000 + 60_000);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('fires when the app returns to the foreground', () => {
    changeAppState('background');
    changeAppState('active');

    expect(listener).toHaveBeenCalledOnce();
  });

  it('stops after unsubscribing', () => {
    unsubscribe();
    vi.advanceTimersByTime(120_000);

    expect(listener).not.toHaveBeenCalled();
  });
});
