import { screen, userEvent } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { createFakePhotoPicker } from '../../../test/fakes/photoPicker';
import { renderScreen } from '../../../test/renderScreen';
import { PhotoEditor } from './PhotoEditor';

const photoPicker = createFakePhotoPicker({ status: 'picked', jpegBase64: '/9j/' });

async function chooseMenuAction(label: string): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: /Add a photo|Change photo/ }));
  await userEvent.press(screen.getByRole('button', { name: label }));
}

it('uploads the picked photo as image/jpeg', async () => {
  const api = createFakeApi();
  api.on('PUT /me/photo', buildMe({ photoUrl: '/photos/1' }));
  await renderScreen(PhotoEditor, { api, services: { photoPicker } });

  await chooseMenuAction('Choose from your photos');

  await screen.findByText('Photo saved.');
  expect(api.getRequests('PUT /me/photo')[0]?.headers.get('Content-Type')).toBe('image/jpeg');
});

it('keeps the old photo when the server rejects the new one', async () => {
  const api = createFakeApi();
  api.fail('PUT /me/photo', { status: 400, code: 'photo_invalid' });
  await renderScreen(PhotoEditor, {
    api,
    me: buildMe({ photoUrl: '/photos/1' }),
    services: { photoPicker },
  });

  await chooseMenuAction('Choose from your photos');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "That file isn't a photo we can use. Choose another.",
  );
  expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('uploads the same photo on Retry, without opening the camera again', async () => {
  const api = createFakeApi();
  api.fail('PUT /me/photo', { status: 503, code: 'service_unavailable' });
  const pickPhoto = jest.fn(photoPicker.pickPhoto);
  await renderScreen(PhotoEditor, { api, services: { photoPicker: { pickPhoto } } });
  await chooseMenuAction('Take a photo');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.on('PUT /me/photo', buildMe({ photoUrl: '/photos/1' }));

  await userEvent.press(retryButton);

  await screen.findByText('Photo saved.');
  expect(pickPhoto).toHaveBeenCalledTimes(1);
});

it('shows an error when the device cannot decode the file', async () => {
  const failingPicker = { pickPhoto: () => Promise.reject(new Error('decode failed')) };
  await renderScreen(PhotoEditor, { services: { photoPicker: failingPicker } });

  await chooseMenuAction('Choose from your photos');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "We couldn't use that photo. Try another one.",
  );
});

it('links to the system settings when camera access is denied', async () => {
  await renderScreen(PhotoEditor, {
    services: { photoPicker: createFakePhotoPicker({ status: 'permissionDenied' }) },
  });

  await chooseMenuAction('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('removes the photo', async () => {
  const api = createFakeApi();
  await renderScreen(PhotoEditor, { api, me: buildMe({ photoUrl: '/photos/1' }) });
  api.on('DELETE /me/photo', buildMe({ photoUrl: null }));

  await chooseMenuAction('Remove photo');

  expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
});
