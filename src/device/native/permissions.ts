import { Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { PermissionName, Permissions, PermissionStatus } from '../permissions';
import { keyValueStorage } from './keyValueStorage';
import { notificationPermission } from './localNotifications';
import { isPhotoAccessRefused } from './pickers';

const CAMERA_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const;

const SYSTEM_PERMISSIONS = {
  camera: {
    getStatus: async (): Promise<PermissionStatus> =>
      CAMERA_STATUSES[VisionCamera.cameraPermissionStatus],
    showPrompt: (): Promise<boolean> => VisionCamera.requestCameraPermission(),
  },
  notifications: notificationPermission,
};

function getLastAnswerKey(name: PermissionName): string {
  return `permissions.v1.lastAnswer.${name}`;
}

/** Android reports "never asked", "refused once" and "revoked" alike, so the last answer decides. */
async function resolveAndroidStatus(name: PermissionName): Promise<PermissionStatus> {
  const lastAnswer = await keyValueStorage.getItem(getLastAnswerKey(name));
  const isExpiredOneTimeGrant = name === 'camera' && lastAnswer === 'granted';
  return lastAnswer === null || isExpiredOneTimeGrant ? 'undetermined' : 'denied';
}

export const permissions: Permissions = {
  async getStatus(name) {
    if (name === 'photos') return isPhotoAccessRefused() ? 'denied' : 'granted';
    const status = await SYSTEM_PERMISSIONS[name].getStatus();
    const isAmbiguous = status === 'undetermined' && Platform.OS === 'android';
    return isAmbiguous ? resolveAndroidStatus(name) : status;
  },

  async requestPermission(name) {
    const { getStatus, showPrompt } = SYSTEM_PERMISSIONS[name];
    // On Android, a request pauses the activity even when no prompt appears, which restarts the camera.
    if ((await getStatus()) === 'granted') return 'granted';
    const answer = (await showPrompt()) ? 'granted' : 'denied';
    await keyValueStorage.setItem(getLastAnswerKey(name), answer).catch(() => {
      // A full disk must not block the camera. An unrecorded answer only hides a settings banner.
    });
    return answer;
  },

  openSettings: (name) =>
    name === 'notifications' && Platform.OS === 'android'
      ? notificationPermission.openAndroidSettings()
      : Linking.openSettings(),
};
