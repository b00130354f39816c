import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../subscription';
import type { Network } from '../system';
import { lifecycle } from './lifecycle';

export function createNetwork(): Network {
  const changes = createEmitter();
  let isConnected = true;

  // The default reachability check polls a Google host. It must be off before the first listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const wasConnected = isConnected;
    isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) changes.emit();
  });
  // iOS delivers no connectivity events to a suspended app.
  lifecycle.onChange(() => {
    if (lifecycle.isForeground()) void NetInfo.refresh();
  });

  return { isConnected: () => isConnected, onChange: changes.subscribe };
}
