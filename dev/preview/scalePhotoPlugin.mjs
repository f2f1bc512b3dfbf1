import { generateScalePhoto } from '../../tools/reader/generateScalePhoto.mjs';

const serveScalePhoto = async (request, response, next) => {
  const { searchParams } = new URL(request.url, 'http://localhost');
  try {
    const photo = await generateScalePhoto({
      displayText: searchParams.get('displayText'),
      seed: Number(searchParams.get('seed')),
    });
    response.writeHead(200, { 'Content-Type': 'image/jpeg', 'Cache-Control': 'max-age=3600' });
    response.end(photo);
  } catch (error) {
    next(error);
  }
};

/** @param {import('vite').ViteDevServer | import('vite').PreviewServer} server */
const addMiddleware = (server) => {
  server.middlewares.use('/scale-photo', serveScalePhoto);
};

/**
 * Serves the camera stand-in's photos at `/scale-photo?displayText=520&seed=1`. Without
 * `displayText`, the photo has no display.
 * @type {import('vite').Plugin}
 */
export const scalePhotoPlugin = {
  name: 'scale-photo',
  configureServer: addMiddleware,
  configurePreviewServer: addMiddleware,
};
