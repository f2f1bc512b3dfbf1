import ImageResizer from '@bam.tech/react-native-image-resizer';
import { CachesDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import { launchCamera } from 'react-native-image-picker';

import { deletePath, toAbsolutePath, toFileUri } from './filePaths';

const MAX_PHOTO_SIZE_PX = 1280;
const JPEG_QUALITY = 80;

// On Android the picker creates this cache file, empty, before it starts the camera app.
const CAPTURE_FILE_PATTERN = /^rn_image_picker_lib_temp_.+\.jpg$/;

let isCapturing = false;

const createCameraError = (code, message) => Object.assign(new Error(message), { code });

const listCaptureFiles = async () => {
  const entries = await readDir(CachesDirectoryPath);
  return entries.filter(({ name }) => CAPTURE_FILE_PATTERN.test(name));
};

const deleteCaptureFiles = async () => {
  const captureFiles = await listCaptureFiles();
  await Promise.all(captureFiles.map(({ path }) => deletePath(path)));
};

// The resizer rotates the pixels by the EXIF orientation. The picker's own resizing only copies
// that tag on Android, and the PDF ignores it.
const compressPhoto = async (originalUri) => {
  const extraRotation = 0;
  const outputDirectory = null;
  const keepMetadata = false;
  try {
    const { uri } = await ImageResizer.createResizedImage(
      originalUri,
      MAX_PHOTO_SIZE_PX,
      MAX_PHOTO_SIZE_PX,
      'JPEG',
      JPEG_QUALITY,
      extraRotation,
      outputDirectory,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return uri;
  } catch (error) {
    throw createCameraError('empty_photo', `Cannot compress ${originalUri}: ${error.message}`);
  }
};

const requestPhoto = async () => {
  const { didCancel, errorCode, errorMessage, assets } = await launchCamera({
    mediaType: 'photo',
    cameraType: 'back',
    saveToPhotos: false,
  });
  if (didCancel) return null;
  if (errorCode) {
    throw createCameraError(
      errorCode === 'permission' ? 'camera_denied' : 'camera_unavailable',
      `launchCamera failed: ${errorMessage ?? errorCode}`,
    );
  }

  const [{ uri, fileSize }] = assets;
  try {
    if (!fileSize) throw createCameraError('empty_photo', `The camera wrote 0 bytes to ${uri}`);
    return await compressPhoto(uri);
  } finally {
    await deletePath(toAbsolutePath(uri));
  }
};

/** @type {import('./types').Camera} */
export const camera = {
  capturePhoto: async () => {
    // The picker keeps one callback, so a second launch would leave the first pending forever.
    if (isCapturing) return null;
    isCapturing = true;
    try {
      // Otherwise recoverPhoto could return an earlier bin's photo for this bin.
      await deleteCaptureFiles();
      return await requestPhoto();
    } finally {
      isCapturing = false;
    }
  },

  recoverPhoto: async () => {
    if (isCapturing) return null;
    const captureFile = (await listCaptureFiles()).find(({ size }) => size > 0);
    // A file that the camera app wrote only in part does not decode, and counts as no photo.
    const uri = captureFile
      ? await compressPhoto(toFileUri(captureFile.path)).catch(() => null)
      : null;
    await deleteCaptureFiles();
    return uri;
  },
};
