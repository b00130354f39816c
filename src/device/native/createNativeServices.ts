import { Platform } from 'react-native';
import { createHttpBackend } from '../../api/http/createHttpBackend';
import { createPollingPushGateway } from '../../api/http/pollingPushGateway';
import type { Services } from '../../services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { getApiUrl } from './apiUrl';
import { CameraView } from './CameraView';
import { clock } from './clock';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { imageEditor } from './imageEditor';
import { IosDatePicker } from './IosDatePicker';
import { keystore } from './keystore';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { locale } from './locale';
import { createLocalNotifications } from './localNotifications';
import { createNetwork } from './network';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { systemAppearance } from './systemAppearance';
import { temporaryFiles } from './temporaryFiles';

export function createNativeServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const network = createNetwork();
  const backend = createHttpBackend({
    baseUrl: getApiUrl({ allowHttp: __DEV__ }),
    keystore,
    network,
    createFilePart: async ({ fileName, mime }) => ({
      uri: fileStorage.getUri(fileName),
      type: mime,
      name: fileName,
    }),
  });

  return {
    platform,
    backend,
    pushGateway: createPollingPushGateway({
      notificationsApi: backend.notifications,
      lifecycle,
      network,
      clock,
    }),
    keyValueStorage,
    fileStorage,
    temporaryFiles,
    imageEditor,
    pickers,
    permissions,
    localNotifications: createLocalNotifications(),
    clock,
    locale,
    network,
    lifecycle,
    haptics,
    sharing,
    systemAppearance,
    views: {
      CameraView,
      DatePicker: platform === 'ios' ? IosDatePicker : AndroidDatePicker,
      PdfView,
    },
  };
}
