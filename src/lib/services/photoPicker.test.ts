import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from './photoPicker';

const mockSaveAsync = jest.fn().mockResolvedValue({ base64: '/9j/' });
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');

function stubPickedImage(width: number, height: number): void {
  const result = {
    canceled: false as const,
    assets: [{ uri: 'file:///photo.heic', width, height }],
  };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(result);
  mockContext.renderAsync.mockResolvedValue({
    width,
    height,
    saveAsync: mockSaveAsync,
    release: jest.fn(),
  });
}

function stubCameraPermission(isGranted: boolean): void {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({
    granted: isGranted,
    status: isGranted ? ImagePicker.PermissionStatus.GRANTED : ImagePicker.PermissionStatus.DENIED,
    canAskAgain: false,
    expires: 'never',
  });
}

it.each(['camera', 'library'] as const)('returns the encoded photo from the %s', async (source) => {
  stubCameraPermission(true);
  stubPickedImage(3000, 3000);

  expect(await createPhotoPicker().pickPhoto(source)).toEqual({
    status: 'picked',
    jpegBase64: '/9j/',
  });
});

it('encodes a HEIC photo as JPEG', async () => {
  stubPickedImage(3000, 3000);

  await createPhotoPicker().pickPhoto('library');

  expect(mockSaveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('crops a landscape photo to its central square', async () => {
  stubPickedImage(4000, 3000);

  await createPhotoPicker().pickPhoto('library');

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
});

it.each([
  [3000, 800],
  [300, 300],
])('resizes a photo of %i px to %i px', async (size, expectedWidth) => {
  stubPickedImage(size, size);

  await createPhotoPicker().pickPhoto('library');

  expect(mockContext.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('returns permissionDenied when camera access is refused', async () => {
  stubCameraPermission(false);

  expect(await createPhotoPicker().pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
});

it('does not request camera access for the library', async () => {
  stubPickedImage(3000, 3000);

  await createPhotoPicker().pickPhoto('library');

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('returns cancelled when the picker is dismissed', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoPicker().pickPhoto('library')).toEqual({ status: 'cancelled' });
});
