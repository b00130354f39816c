import type { NotificationPress } from '../notifications';
import type { Unsubscribe } from '../subscription';

type PressListener = (press: NotificationPress) => void;

interface PressDispatcher {
  dispatch(notificationKey: string, press: NotificationPress): void;
  subscribe(listener: PressListener): Unsubscribe;
}

/**
 * Holds a press until there is a listener, and drops repeats: on a cold start, Android reports one
 * press both as an event and as the initial notification.
 */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<PressListener>();
  const dispatchedKeys = new Set<string>();
  let pendingPress: NotificationPress | null = null;

  function flushPendingPress(): void {
    const press = pendingPress;
    if (press === null || listeners.size === 0) return;
    pendingPress = null;
    listeners.forEach((listener) => listener(press));
  }

  return {
    dispatch(notificationKey, press) {
      if (dispatchedKeys.has(notificationKey)) return;
      dispatchedKeys.add(notificationKey);
      pendingPress = press;
      flushPendingPress();
    },
    subscribe(listener) {
      listeners.add(listener);
      flushPendingPress();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
