// Regenerates the photos that the server's reader tests use.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { generateScalePhoto } from './generateScalePhoto.mjs';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../server/test/reader/fixtures');
const WALL_COLOR = '#b8ad98';

const openPhoto = async (displayText, seed) =>
  sharp(await generateScalePhoto({ displayText, seed }));
const openSmallPhoto = async (displayText, seed) =>
  (await openPhoto(displayText, seed)).resize(480);

const placeInYard = async (width, placements) => {
  const layers = await Promise.all(
    placements.map(async ({ displayText, left, top }) => ({
      input: await (await openPhoto(displayText, 1)).resize(width).toBuffer(),
      left,
      top,
    })),
  );
  return (await openPhoto(null, 4)).composite(layers);
};

const fixtures = {
  led: await openSmallPhoto('520.0', 1),
  lcd: await openSmallPhoto('1250', 2),
  withPoint: await openSmallPhoto('52.5', 3),
  withoutPoint: await openSmallPhoto('525', 3),
  fourDecimals: await openSmallPhoto('12.8416', 5),
  zero: await openSmallPhoto('0.0', 6),
  minimum: await openSmallPhoto('0.1', 7),
  maximum: await openSmallPhoto('5000', 8),
  aboveMaximum: await openSmallPhoto('5000.5', 9),
  negative: await openSmallPhoto('-12.5', 10),
  errorText: await openSmallPhoto('Err 03', 11),
  switchedOff: await openSmallPhoto(' ', 12),
  noDisplay: await openSmallPhoto(null, 13),
  tilted: (await openSmallPhoto('347.5', 14)).rotate(18, { background: WALL_COLOR }),
  dark: (await openSmallPhoto('689.0', 2)).linear(0.2, 0),
  blurred: (await openSmallPhoto('478.5', 1)).blur(1.8),
  exifRotated: (await openSmallPhoto('913.5', 15)).rotate(270).withMetadata({ orientation: 6 }),
  greyscale: (await openSmallPhoto('264.0', 2)).toColourspace('b-w'),
  firstDigitCut: (await openPhoto('1250', 2)).extract({
    left: 450,
    top: 120,
    width: 480,
    height: 360,
  }),
  distant: await placeInYard(180, [{ displayText: '736.5', left: 600, top: 420 }]),
  twoDisplays: await placeInYard(440, [
    { displayText: '520.0', left: 20, top: 180 },
    { displayText: '348.5', left: 500, top: 180 },
  ]),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, photo] of Object.entries(fixtures)) {
  await photo.jpeg({ quality: 65 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.jpg`));
}
