import { fireEvent, render, screen } from '@testing-library/react-native';
import { DEFAULT_NOTIFICATION_PREFS } from '@vigenta/core';
import { createMemoryLocalNotifications } from '../../dev/memory/localNotifications';
import { createMemoryBackend } from '../../dev/memory/memoryBackend';
import { createMemoryServer } from '../../dev/memory/memoryServer';
import { createRecordingPushGateway } from '../../dev/memory/recordingPushGateway';
import { SAMPLE_USERS } from '../../dev/memory/sampleUsers';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../dev/memory/storage';
import {
  createMemoryClock,
  createMemoryLifecycle,
  createMemoryNetwork,
} from '../../dev/memory/system';
import { App } from '../../src/App';

export const DOCUMENT = {
  id: '00000000-0000-4000-8000-0000000000d1',
  type: 'cap',
  number: 'E-1',
  expiryDate: '2027-04-24',
};

const PROFILE = {
  fullName: 'Ana Muñoz',
  nationalId: '12345678Z',
  birthDate: '1985-05-04',
  taxId: '12345678Z',
  taxAddress: 'Calle Mayor 1',
  phone: '+34612345678',
  contactEmail: 'ana@example.com',
  employment: 'fleet',
};

function createServices() {
  const clock = createMemoryClock(new Date(2027, 2, 10, 10));
  const fileStorage = createMemoryFileStorage();
  const network = createMemoryNetwork();
  return {
    platform: 'android',
    backend: {
      ...createMemoryBackend({ server: createMemoryServer(clock), fileStorage, network }),
      companyLink: { getLink: async () => ({ status: 'none', reason: null }) },
      notifications: { getPrefs: async () => ({ ...DEFAULT_NOTIFICATION_PREFS, language: 'en' }) },
    },
    pushGateway: createRecordingPushGateway(),
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage,
    permissions: { getStatus: async () => 'granted' },
    localNotifications: createMemoryLocalNotifications(),
    clock,
    locale: { getLanguage: () => 'en', getTimeZone: () => 'Europe/Madrid' },
    network,
    lifecycle: createMemoryLifecycle(),
    haptics: { triggerFeedback: jest.fn() },
    systemAppearance: { setColorScheme: jest.fn() },
    views: {},
  };
}

/** Renders the app with React Native's own components, signed in as a driver who has one document. */
export async function renderSignedInApp() {
  const services = createServices();
  const { accounts, records } = services.backend;
  await accounts.signIn(SAMPLE_USERS.driver);
  await records.saveProfile(PROFILE);
  await services.fileStorage.writeFile('page.jpg', Uint8Array.of(0xff, 0xd8, 0xff));
  const file = await records.uploadFile({ fileName: 'page.jpg', mime: 'image/jpeg' });
  await records.addDocument({ ...DOCUMENT, fileIds: [file.id] });

  render(<App services={services} />);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), SAMPLE_USERS.driver.email);
  fireEvent.changeText(screen.getByLabelText('Password'), SAMPLE_USERS.driver.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('1 of 3');
  return services;
}
