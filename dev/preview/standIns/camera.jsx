import { createStore, del, get, set } from 'idb-keyval';
import { createRoot } from 'react-dom/client';

import { CameraDialog } from './CameraDialog';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.8;
const UNDELIVERED_PHOTO_KEY = 'undeliveredPhoto';

const cameraStore = createStore('camera', 'photos');

const createCameraError = (code, cause) =>
  Object.assign(new Error(`capturePhoto failed with code ${code}`, { cause }), { code });

const showCameraDialog = () => {
  const root = createRoot(document.createElement('div'));
  return new Promise((resolve, reject) => {
    root.render(
      <CameraDialog
        onCapture={resolve}
        onFail={(code) => reject(createCameraError(code))}
        onCancel={() => resolve(null)}
      />,
    );
  }).finally(() => root.unmount());
};

// Decoding applies the EXIF orientation, and encoding drops the metadata.
const compressPhoto = async (photoUrl) => {
  const response = await fetch(photoUrl);
  const bitmap = await createImageBitmap(await response.blob()).catch((error) => {
    throw createCameraError('empty_photo', error);
  });
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
};

// The promise never settles, since a terminated app receives no result.
const terminateApp = () =>
  new Promise(() => {
    window.location.reload();
  });

/** @type {import('../../../src/adapters/types').Camera} */
export const camera = {
  capturePhoto: async () => {
    const capture = await showCameraDialog();
    if (!capture) return null;

    const photo = await compressPhoto(capture.photoUrl);
    if (capture.terminatesApp) {
      await set(UNDELIVERED_PHOTO_KEY, photo, cameraStore);
      return terminateApp();
    }
    return URL.createObjectURL(photo);
  },

  recoverPhoto: async () => {
    const photo = await get(UNDELIVERED_PHOTO_KEY, cameraStore);
    if (!photo) return null;

    await del(UNDELIVERED_PHOTO_KEY, cameraStore);
    return URL.createObjectURL(photo);
  },
};
