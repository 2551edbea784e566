import type { PhotoPicker, PhotoPickResult } from '../../src/lib/services/photoPicker';

export function createFakePhotoPicker(
  result: PhotoPickResult = { status: 'cancelled' },
): PhotoPicker {
  return { pickPhoto: () => Promise.resolve(result) };
}
