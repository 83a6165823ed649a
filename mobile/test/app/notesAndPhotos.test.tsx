import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';
import * as Linking from 'expo-linking';

import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services/registry';
import { createPhotoDraft } from '@/sync/photoDrafts';

import { buildError, server } from '../fakes/server';
import { buildTransaction } from '../support/builders';
import { pressButton, pressButtons } from '../support/interactions';
import { buildDraft, buildPhoto, getServerPhotos, storeUpload } from '../support/photos';
import { renderApp } from '../support/renderApp';

jest.mock('@/sync/photoDrafts', () => ({ createPhotoDraft: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => undefined),
}));

const TRANSACTION_PATH = '/transactions/payment';
const TILE_NAME = /^Photo, /;

function addServerPhoto(overrides = {}) {
  const photo = buildPhoto({ owner_type: 'transaction', owner_id: 'payment', ...overrides });
  getServerPhotos().add(photo);
  return photo;
}

async function addFromLibrary(imageCount: number) {
  const images = Array(imageCount).fill({ uri: 'file:///cache/picked.heic' });
  jest.spyOn(getServices().photoLibrary, 'pickImages').mockResolvedValue(images);
  await pressButtons('Add photos', 'Photo library');
}

async function typeNote(text: string) {
  await pressButton(/^(Add a note|Edit note)/);
  await userEvent.paste(await screen.findByLabelText('Note'), text);
}

async function findThumbnailImage() {
  const tile = await screen.findByRole('button', { name: TILE_NAME });
  return tile.queryAll((node) => 'recyclingKey' in node.props)[0];
}

beforeEach(() => {
  server.transactions.add(buildTransaction({ id: 'payment' }));
  server.setHandler('POST /photos', storeUpload);
  jest.mocked(createPhotoDraft).mockImplementation(async () => buildDraft());
});

describe('the note', () => {
  it('is saved against the text that the user saw when editing began', async () => {
    await renderApp(TRANSACTION_PATH);
    await typeNote('Paid in full');
    server.transactions.rows[0].note = 'Written by a teammate';
    await act(() => queryClient.invalidateQueries({ queryKey: ['transactions'] }));

    await pressButton('Save');

    await waitFor(() =>
      expect(server.listRequests(`PATCH ${TRANSACTION_PATH}`)).toMatchObject([
        { body: { note: 'Paid in full', expected_values: { note: null } } },
      ]),
    );
  });

  it('keeps the typed text if the user declines to discard it', async () => {
    await renderApp(TRANSACTION_PATH);
    await typeNote('Paid in full');

    await pressButtons('Close', 'Keep editing');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Paid in full');
  });

  it('reports text over the limit', async () => {
    await renderApp(TRANSACTION_PATH);
    await typeNote('a'.repeat(5001));

    await pressButton('Save');

    expect(await screen.findByText(/at most 5,?000 characters/)).toBeOnTheScreen();
  });
});

describe('adding photos', () => {
  it('adds only as many library photos as the record has room for', async () => {
    Array.from({ length: 8 }, () => addServerPhoto());
    await renderApp(TRANSACTION_PATH);
    await screen.findAllByRole('button', { name: TILE_NAME });

    await addFromLibrary(3);

    expect(await screen.findByText(/only the first 2 were added/)).toBeOnTheScreen();
    await waitFor(() => expect(getServerPhotos().rows).toHaveLength(10));
  });

  it('leaves out an unreadable file and uploads the others', async () => {
    jest.mocked(createPhotoDraft).mockRejectedValueOnce(new Error('Not an image'));
    await renderApp(TRANSACTION_PATH);

    await addFromLibrary(3);

    expect(await screen.findByText(/1 file couldn’t be read/)).toBeOnTheScreen();
    await waitFor(() => expect(getServerPhotos().rows).toHaveLength(2));
  });

  it('links to Settings if library access is denied', async () => {
    jest.spyOn(getServices().photoLibrary, 'requestAccess').mockResolvedValue(false);
    await renderApp(TRANSACTION_PATH);

    await addFromLibrary(1);

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('links to Settings if camera access is denied', async () => {
    const permission = { granted: false } as PermissionResponse;
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission);
    await renderApp(TRANSACTION_PATH);

    await pressButtons('Add photos', 'Camera', 'Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('says why an upload failed, and uploads it on Retry', async () => {
    server.setHandler('POST /photos', () => buildError(422, 'photo_limit_reached'));
    await renderApp(TRANSACTION_PATH);
    await addFromLibrary(1);
    await screen.findByText('A record can hold up to 10 photos.');
    server.setHandler('POST /photos', storeUpload);

    await pressButton(/Upload failed. Retry$/);

    await waitFor(() => expect(getServerPhotos().rows).toHaveLength(1));
  });

  it('is not offered in a read-only clinic, which still shows its photos', async () => {
    server.me.clinic.status = 'read_only';
    addServerPhoto();

    await renderApp(TRANSACTION_PATH);

    expect(await screen.findByRole('button', { name: TILE_NAME })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });
});

describe('a thumbnail', () => {
  it('gets a new URL, under the same cache key, after an expired one fails', async () => {
    const photo = addServerPhoto({ id: 'photo-1' });
    await renderApp(TRANSACTION_PATH);
    const image = await findThumbnailImage();
    await fireEvent(image, 'load', { nativeEvent: {} });
    jest.setSystemTime(Date.now() + 6 * 60_000);
    await act(() => jest.advanceTimersByTimeAsync(31_000));
    photo.thumbnail_url = 'https://vezne.example/photos/file?token=second';

    await fireEvent(image, 'error', { nativeEvent: { error: 'HTTP 403' } });

    await waitFor(() =>
      expect(image.props.source).toMatchObject([
        { uri: photo.thumbnail_url, cacheKey: 'thumbnail-photo-1' },
      ]),
    );
  });
});

describe('the viewer', () => {
  it('offers to try again if the full-size photo fails to load', async () => {
    addServerPhoto({ id: 'photo-1' });
    server.setHandler('GET /photos/photo-1/url', () => buildError(404, 'not_found'));
    await renderApp(TRANSACTION_PATH);

    await pressButton(TILE_NAME);
    await fireEvent(await screen.findByTestId('measured-area'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });

    expect(await screen.findByRole('button', { name: /Full size didn’t load/ })).toBeOnTheScreen();
  });

  it("offers an assistant no deletion of a teammate's photo", async () => {
    server.me.member.role = 'assistant';
    addServerPhoto({ uploaded_by: 'member-can' });
    await renderApp(TRANSACTION_PATH);

    await pressButton(TILE_NAME);

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('closes when its last photo is deleted', async () => {
    addServerPhoto();
    await renderApp(TRANSACTION_PATH);

    await pressButtons(TILE_NAME, 'Delete', 'Delete photo');

    expect(await screen.findByRole('button', { name: 'Add photos' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: TILE_NAME })).toBeNull();
  });
});
