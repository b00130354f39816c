import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keystore } from '../storage';
import { keyValueStorage } from './keyValueStorage';

const SERVICE = 'com.vigenta.app.session';
const USERNAME = 'session';

/** An iOS keychain entry outlives an uninstall. This marker does not, so it identifies leftovers. */
const INSTALLATION_MARKER_KEY = 'keystore.v1.installationMarker';

async function hasInstallationMarker(): Promise<boolean> {
  return (await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) !== null;
}

export const keystore: Keystore = {
  async readSecret() {
    if (!(await hasInstallationMarker())) return null;
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    // Written once, so that a token refresh does not fail on a full disk.
    if (!(await hasInstallationMarker())) {
      await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    }
  },

  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
