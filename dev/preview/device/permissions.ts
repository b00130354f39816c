import type { Permissions } from '../../../src/device/permissions';
import { getSimulatorState, updateSimulatorState } from '../simulator';

export const permissions: Permissions = {
  getStatus: async (name) => getSimulatorState()[name],
  async requestPermission(name) {
    if (getSimulatorState()[name] === 'undetermined') updateSimulatorState({ [name]: 'granted' });
    return getSimulatorState()[name];
  },
  async openSettings(name) {
    if (window.confirm(`System settings: allow ${name} for Vigenta?`))
      updateSimulatorState({ [name]: 'granted' });
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
