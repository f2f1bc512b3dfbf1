import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera } from 'react-native-image-picker';

import { camera } from '../../src/adapters/camera';
import { disk } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeFileSystem'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));

const ANDROID_ORIGINAL_PATH = '/app data/cache/rn_image_picker_lib_temp_1.jpg';
const IOS_ORIGINAL_PATH = '/app data/tmp/8F2A.jpg';
const COMPRESSED_PATH = '/app data/cache/compressed.JPEG';
const COMPRESSED_URI = 'file:///app%20data/cache/compressed.JPEG';

const writeOriginal = (path, content) => {
  disk.addFile(path, content);
  return { assets: [{ uri: `file://${encodeURI(path)}`, fileSize: content.length }] };
};

beforeEach(() => {
  disk.reset();
  launchCamera.mockReset();
  launchCamera.mockImplementation(async () => writeOriginal(ANDROID_ORIGINAL_PATH, 'photo'));
  ImageResizer.createResizedImage.mockImplementation(async (uri) => {
    disk.addFile(COMPRESSED_PATH, `compressed ${disk.readUri(uri)}`);
    return { uri: COMPRESSED_URI };
  });
});

describe('capturePhoto', () => {
  it('returns the URI of the compressed photo', async () => {
    expect(await camera.capturePhoto()).toBe(COMPRESSED_URI);
  });

  it('passes no option that needs a photo library or storage permission', async () => {
    await camera.capturePhoto();

    expect(launchCamera).toHaveBeenCalledWith({
      mediaType: 'photo',
      cameraType: 'back',
      saveToPhotos: false,
    });
  });

  it('requests a JPEG within 1,280 px without metadata', async () => {
    await camera.capturePhoto();

    expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      'file:///app%20data/cache/rn_image_picker_lib_temp_1.jpg',
      1280,
      1280,
      'JPEG',
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it.each([ANDROID_ORIGINAL_PATH, IOS_ORIGINAL_PATH])('deletes the original %s', async (path) => {
    launchCamera.mockImplementation(async () => writeOriginal(path, 'photo'));

    await camera.capturePhoto();

    expect(disk.listFilePaths()).toEqual([COMPRESSED_PATH]);
  });

  it('returns null when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await camera.capturePhoto()).toBeNull();
  });

  it.each([
    ['permission', 'camera_denied'],
    ['camera_unavailable', 'camera_unavailable'],
    ['others', 'camera_unavailable'],
  ])('rejects the picker error %s as %s', async (errorCode, expectedCode) => {
    launchCamera.mockResolvedValue({ errorCode });

    await expect(camera.capturePhoto()).rejects.toMatchObject({ code: expectedCode });
  });

  it('rejects and deletes a 0-byte photo', async () => {
    launchCamera.mockImplementation(async () => writeOriginal(ANDROID_ORIGINAL_PATH, ''));

    await expect(camera.capturePhoto()).rejects.toMatchObject({ code: 'empty_photo' });
    expect(disk.listFilePaths()).toEqual([]);
  });

  it('rejects and deletes a photo that does not decode', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

    await expect(camera.capturePhoto()).rejects.toMatchObject({ code: 'empty_photo' });
    expect(disk.listFilePaths()).toEqual([]);
  });

  it('opens the camera again after a failure', async () => {
    launchCamera.mockResolvedValueOnce({ errorCode: 'others' });
    await expect(camera.capturePhoto()).rejects.toThrow();

    expect(await camera.capturePhoto()).toBe(COMPRESSED_URI);
  });

  it('treats a second call as cancelled while the camera is open', async () => {
    const uris = await Promise.all([camera.capturePhoto(), camera.capturePhoto()]);

    expect(uris).toEqual([COMPRESSED_URI, null]);
  });

  it('deletes the original of an earlier bin before the camera opens', async () => {
    disk.addFile(ANDROID_ORIGINAL_PATH, 'earlier bin');
    let filePathsAtLaunch;
    launchCamera.mockImplementation(async () => {
      filePathsAtLaunch = disk.listFilePaths();
      return { didCancel: true };
    });

    await camera.capturePhoto();

    expect(filePathsAtLaunch).toEqual([]);
  });
});

describe('recoverPhoto', () => {
  it('compresses the photo that was taken while the app was terminated', async () => {
    disk.addFile(ANDROID_ORIGINAL_PATH, 'bin 3');

    const uri = await camera.recoverPhoto();

    expect(disk.readUri(uri).toString()).toBe('compressed bin 3');
  });

  it('returns a photo only once', async () => {
    disk.addFile(ANDROID_ORIGINAL_PATH, 'bin 3');
    await camera.recoverPhoto();

    expect(await camera.recoverPhoto()).toBeNull();
  });

  it('discards the empty file of a cancelled capture', async () => {
    disk.addFile(ANDROID_ORIGINAL_PATH, '');

    expect(await camera.recoverPhoto()).toBeNull();
    expect(disk.listFilePaths()).toEqual([]);
  });

  it('discards a file that does not decode', async () => {
    disk.addFile(ANDROID_ORIGINAL_PATH, 'truncated');
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

    expect(await camera.recoverPhoto()).toBeNull();
    expect(disk.listFilePaths()).toEqual([]);
  });

  it('ignores other files in the cache', async () => {
    disk.addFile('/app data/cache/other.jpg', 'other');

    expect(await camera.recoverPhoto()).toBeNull();
    expect(disk.listFilePaths()).toEqual(['/app data/cache/other.jpg']);
  });

  it('leaves the photo of a running capture to that capture', async () => {
    launchCamera.mockImplementation(async () => {
      const response = writeOriginal(ANDROID_ORIGINAL_PATH, 'photo');
      await camera.recoverPhoto();
      return response;
    });

    expect(await camera.capturePhoto()).toBe(COMPRESSED_URI);
  });
});
