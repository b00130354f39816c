import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { DOCUMENT, renderSignedInApp } from './renderApp';

configure({ asyncUtilTimeout: 30_000 });
jest.useFakeTimers();

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function openEditForm() {
  const services = await renderSignedInApp();
  await pressButton(/Expires 24 Apr/);
  await pressButton('Edit');
  await screen.findByLabelText('Notes');
  return services;
}

it('returns from the detail to Home on hardware back', async () => {
  await renderSignedInApp();
  await pressButton(/Expires 24 Apr/);
  await screen.findByText('45 days left');
  await pressHardwareBack();
  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

it('asks before hardware back discards an edit', async () => {
  await openEditForm();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Notes'), 'In the glovebox'));
  await pressHardwareBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes only the dialog on a second hardware back', async () => {
  await openEditForm();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Notes'), 'In the glovebox'));
  await pressHardwareBack();
  await pressHardwareBack();
  expect(await screen.findByDisplayValue('In the glovebox')).toBeOnTheScreen();
});

it('gives an error haptic for a refused form', async () => {
  const { haptics } = await openEditForm();
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '31/02/2027');
  await pressButton('Save');
  await screen.findByText('Enter a real date as day/month/year.');
  expect(haptics.triggerFeedback.mock.calls).toEqual([['error']]);
});

it('registers with the push gateway after sign-in', async () => {
  const { pushGateway } = await renderSignedInApp();
  expect(pushGateway.registrations).toEqual([
    { pushToken: expect.any(String), platform: 'android' },
  ]);
});

it('shows a pushed decision without the document number', async () => {
  const { pushGateway, localNotifications } = await renderSignedInApp();
  await act(() =>
    pushGateway.sendMessage({
      key: 'decision',
      kind: 'document_approved',
      documentId: DOCUMENT.id,
      documentType: 'cap',
      companyName: 'Alba',
    }),
  );
  expect(localNotifications.shown).toEqual([
    {
      key: 'decision',
      documentId: DOCUMENT.id,
      title: 'Document approved',
      body: 'Alba approved your CAP.',
    },
  ]);
});

it('asks before a pressed notification discards an edit', async () => {
  const { localNotifications } = await openEditForm();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Notes'), 'In the glovebox'));
  await act(async () => localNotifications.pressNotification({ documentId: DOCUMENT.id }));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
