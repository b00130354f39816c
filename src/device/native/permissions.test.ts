import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createAsyncStorage } from '../../../test/native/fakeAsyncStorage';
import notifee, { AuthorizationStatus } from '../../../test/native/fakeNotifee';
import { permissions } from './permissions';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('react-native-vision-camera', () => ({
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: vi.fn() },
}));
vi.mock('@notifee/react-native', () => import('../../../test/native/fakeNotifee'));
vi.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage }));
vi.mock('./pickers', () => ({}));

describe('permissions on Android', () => {
  beforeEach(() => {
    Platform.Version = 35;
  });

  it('reports notifications as undetermined before the first prompt', async () => {
    expect(await permissions.getStatus('notifications')).toBe('undetermined');
  });

  it('reports notifications as denied after a refused prompt', async () => {
    await permissions.requestPermission('notifications');

    expect(await permissions.getStatus('notifications')).toBe('denied');
  });

  it('reports disabled notifications as denied on versions without a prompt', async () => {
    Platform.Version = 32;

    expect(await permissions.getStatus('notifications')).toBe('denied');
  });

  it('reports notifications as denied when their channel is blocked', async () => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await permissions.getStatus('notifications')).toBe('denied');
  });

  it('does not request a permission that is already granted', async () => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });

    await permissions.requestPermission('notifications');

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('reports the camera as denied after one refusal', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(false);
    await permissions.requestPermission('camera');

    expect(await permissions.getStatus('camera')).toBe('denied');
  });

  it('reports the camera as undetermined after a one-time grant expires', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(true);
    await permissions.requestPermission('camera');

    expect(await permissions.getStatus('camera')).toBe('undetermined');
  });
});
