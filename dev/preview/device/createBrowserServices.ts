import { createHttpBackend } from '../../../src/api/http/createHttpBackend';
import { createPollingPushGateway } from '../../../src/api/http/pollingPushGateway';
import type { Services } from '../../../src/services';
import { CameraView } from './CameraView';
import { DatePicker } from './DatePicker';
import { getBlob, openFileStorage, temporaryFiles } from './files';
import { imageEditor } from './imageEditor';
import { keystore, keyValueStorage } from './keyValueStorage';
import { localNotifications } from './localNotifications';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { clock, lifecycle, locale, network } from './system';

/** The release HTTP client and push gateway, on browser stand-ins for the device. */
export async function createBrowserServices(): Promise<Services> {
  const fileStorage = await openFileStorage();
  const backend = createHttpBackend({
    baseUrl: `${location.origin}/api`,
    keystore,
    network,
    createFilePart: async ({ fileName, mime }) =>
      new File([getBlob(fileStorage.getUri(fileName))], fileName, { type: mime }),
  });
  return {
    platform: 'android',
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
    localNotifications,
    clock,
    locale,
    network,
    lifecycle,
    haptics: { triggerFeedback: () => undefined },
    sharing: { shareText: async (text) => void window.prompt('Share', text) },
    systemAppearance: {
      setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme =
          colorScheme === 'system' ? 'light dark' : colorScheme;
      },
    },
    views: { CameraView, DatePicker, PdfView },
  };
}
