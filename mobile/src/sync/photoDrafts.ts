import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getServices } from '@/services/registry';

import type { PhotoDraft } from './upload';

const MAX_EDGE = 2048;
const JPEG_QUALITY = 0.85;

/** Compress a temporary file from the camera or the picker to a JPEG, and remove the original. */
export async function createPhotoDraft(
  sourceUri: string,
  takenAt: string | null,
): Promise<PhotoDraft> {
  // These bounds apply while decoding and never enlarge, so a large photo is not loaded whole.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_EDGE,
    maxHeight: MAX_EDGE,
  });
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // Frees the native bitmaps now: the garbage collector would let ten of them accumulate.
  image.release();
  context.release();
  await getServices().photoStore.removeTemporaryFile(sourceUri);
  return { id: randomUUID(), uri, width, height, takenAt: takenAt ?? new Date().toISOString() };
}
