import type { DeviceRegistration } from '@vigenta/core';
import type { Backend } from './api/backend';
import type { ImageEditor } from './device/images';
import type { LocalNotifications, PushGateway } from './device/notifications';
import type { Permissions } from './device/permissions';
import type { Pickers } from './device/pickers';
import type { FileStorage, KeyValueStorage, TemporaryFiles } from './device/storage';
import type {
  AppLifecycle,
  Clock,
  Haptics,
  Locale,
  Network,
  Sharing,
  SystemAppearance,
} from './device/system';
import type { NativeViews } from './device/views';

/** Everything that `<App>` needs from the device and the server. The entry point supplies it. */
export interface Services {
  platform: DeviceRegistration['platform'];
  backend: Backend;
  pushGateway: PushGateway;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  temporaryFiles: TemporaryFiles;
  imageEditor: ImageEditor;
  pickers: Pickers;
  permissions: Permissions;
  localNotifications: LocalNotifications;
  clock: Clock;
  locale: Locale;
  network: Network;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  sharing: Sharing;
  systemAppearance: SystemAppearance;
  views: NativeViews;
}
