import { AppState } from 'react-native';
import type { AppLifecycle } from '../system';

/** iOS is `inactive` while a system prompt covers the visible app, which counts as foreground. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const lifecycle: AppLifecycle = {
  isForeground,
  onChange(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener();
    });
    return () => subscription.remove();
  },
};
