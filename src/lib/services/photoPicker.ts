import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_PHOTO_SIZE_PX = 800;
const JPEG_QUALITY = 0.8;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; jpegBase64: string }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface PhotoPicker {
  /** Lets the user take or choose a photo, and returns it as a square JPEG. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
}

export function createPhotoPicker(): PhotoPicker {
  return { pickPhoto };
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's library picker runs out of process and needs no permission.
  if (source === 'camera') {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'permissionDenied' };
  }

  const result =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({
          ...PICKER_OPTIONS,
          cameraType: ImagePicker.CameraType.front,
        })
      : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };

  return { status: 'picked', jpegBase64: await encodeSquareJpeg(asset.uri) };
}

/** Re-encodes on the device, because the server cannot decode HEIC and uploads may be slow. */
async function encodeSquareJpeg(uri: string): Promise<string> {
  // The picker may report a size of 0, so the dimensions are read from the decoded image.
  const original = await renderImage(ImageManipulator.manipulate(uri));
  const { width, height } = original;
  const cropSize = Math.min(width, height);
  const square = await renderImage(
    ImageManipulator.manipulate(original)
      .crop({
        originX: Math.floor((width - cropSize) / 2),
        originY: Math.floor((height - cropSize) / 2),
        width: cropSize,
        height: cropSize,
      })
      .resize({ width: Math.min(cropSize, MAX_PHOTO_SIZE_PX) }),
  );
  const { base64 } = await square.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // A decoded 12-megapixel photo holds about 48 MB of native memory until it is released.
  original.release();
  square.release();

  if (!base64) throw new Error('saveAsync returned no base64 data');
  return base64;
}

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}
