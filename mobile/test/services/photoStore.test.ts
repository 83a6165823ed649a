/** Runs the device's photo store on expo-file-system's in-memory mock. */
import { Directory, File, Paths } from 'expo-file-system';

import { devicePhotoStore } from '@/services/photoStore';

const PHOTO = { id: 'photo-1', encryptionKey: 'ab'.repeat(32) };

function createTemporaryFile(directoryName: string) {
  const file = new File(Paths.cache, directoryName, 'photo.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.writeSync('JPEG content');
  return file;
}

function listQueuedFiles() {
  return new Directory(Paths.document, 'uploads').list() as File[];
}

beforeEach(async () => {
  await devicePhotoStore.savePhoto(PHOTO, createTemporaryFile('ImageManipulator').uri);
  await devicePhotoStore.clearTemporaryFiles();
});

it('loads a saved photo after the temporary files were cleared', async () => {
  const uri = await devicePhotoStore.loadPhoto(PHOTO);

  expect(await new File(uri).text()).toBe('JPEG content');
});

it('keeps a saved photo encrypted', async () => {
  const [file] = listQueuedFiles();

  expect(await file.text()).not.toContain('JPEG');
});

it('cannot load a photo with another key', async () => {
  const result = devicePhotoStore.loadPhoto({ ...PHOTO, encryptionKey: 'cd'.repeat(32) });

  await expect(result).rejects.toThrow();
});

it('removes both the encrypted and the decrypted file', async () => {
  const uri = await devicePhotoStore.loadPhoto(PHOTO);

  await devicePhotoStore.removePhoto(PHOTO.id);

  expect(listQueuedFiles()).toEqual([]);
  expect(new File(uri).exists).toBe(false);
});

it.each(['Camera', 'ImagePicker', 'ImageManipulator', 'uploads'])(
  'clears the temporary files in %s',
  async (directoryName) => {
    const file = createTemporaryFile(directoryName);

    await devicePhotoStore.clearTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

it.each([
  ['cache', false],
  ['document', true],
] as const)('after removeTemporaryFile, a file in %s exists: %s', async (root, expected) => {
  const file = new File(Paths[root], 'original.jpg');
  file.create();

  await devicePhotoStore.removeTemporaryFile(file.uri);

  expect(file.exists).toBe(expected);
});
