import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { ReaderOverloadedError, createScaleReader } from '../../src/reading/engine/index.js';

const loadFixture = (name) => readFile(new URL(`./fixtures/${name}.jpg`, import.meta.url));

let reader;
const readFixture = async (name) => reader.readPhoto(await loadFixture(name));

beforeAll(async () => {
  reader = await createScaleReader({ concurrency: 1, queueLimit: 1 });
});

afterAll(() => reader.close());

describe('a legible display', () => {
  it.each([
    ['led', 520],
    ['lcd', 1250],
    ['withPoint', 52.5],
    ['withoutPoint', 525],
    ['minimum', 0.1],
    ['maximum', 5000],
    ['tilted', 347.5],
    ['dark', 689],
    ['blurred', 478.5],
    ['distant', 736.5],
    ['exifRotated', 913.5],
    ['greyscale', 264],
  ])('reads the %s photo confidently as %d kg', async (name, expectedKg) => {
    const { readKg, confidence } = await readFixture(name);

    expect(readKg).toBe(expectedKg);
    expect(confidence).toBeGreaterThanOrEqual(0.8);
  });

  it('rounds readKg to grams', async () => {
    expect(await readFixture('fourDecimals')).toMatchObject({
      displayText: '12.8416',
      readKg: 12.842,
    });
  });

  it('reads a PNG with an alpha channel', async () => {
    const photo = await sharp(await loadFixture('led'))
      .ensureAlpha()
      .png()
      .toBuffer();

    expect(await reader.readPhoto(photo)).toMatchObject({ readKg: 520 });
  });

  it('reads a 12-megapixel photo', async () => {
    const photo = await sharp(await loadFixture('led'))
      .resize(4000)
      .toBuffer();

    expect(await reader.readPhoto(photo)).toMatchObject({ readKg: 520 });
  });
});

describe('an ambiguous photo', () => {
  it.each(['twoDisplays', 'firstDigitCut'])('rates the %s photo below 0.8', async (name) => {
    const { confidence } = await readFixture(name);

    expect(confidence).toBeLessThan(0.8);
  });
});

describe('a refusal', () => {
  it.each([
    ['zero', '0.0'],
    ['negative', '-12.5'],
    ['aboveMaximum', '5000.5'],
  ])('gives the %s photo the text %s and no weight', async (name, displayText) => {
    expect(await readFixture(name)).toMatchObject({ displayText, readKg: null });
  });

  it.each(['errorText', 'switchedOff', 'noDisplay'])(
    'finds no number in the %s photo',
    async (name) => {
      expect(await readFixture(name)).toEqual({ displayText: null, readKg: null, confidence: 0 });
    },
  );

  it.each([
    [1, 1],
    [3000, 2],
  ])('finds no number in an image of %d by %d pixels', async (width, height) => {
    const photo = await sharp({ create: { width, height, channels: 3, background: 'grey' } })
      .jpeg()
      .toBuffer();

    expect(await reader.readPhoto(photo)).toMatchObject({ readKg: null });
  });
});

describe('a file that is not an image', () => {
  it('is rejected with the cause', async () => {
    await expect(reader.readPhoto(Buffer.from('text'))).rejects.toThrow('unsupported image format');
  });

  it('does not affect the next photo', async () => {
    await Promise.allSettled([reader.readPhoto(Buffer.from('text'))]);

    expect(await readFixture('led')).toMatchObject({ readKg: 520 });
  });
});

describe('the queue', () => {
  it('gives each concurrent caller the reading of its own photo', async () => {
    const readings = await Promise.all([readFixture('led'), readFixture('lcd')]);

    expect(readings.map(({ readKg }) => readKg)).toEqual([520, 1250]);
  });

  it('rejects a photo beyond queueLimit before any accepted photo is read', async () => {
    const photo = await loadFixture('led');
    const acceptedReads = [reader.readPhoto(photo), reader.readPhoto(photo)];

    const firstResult = Promise.race([...acceptedReads, reader.readPhoto(photo)]);

    await expect(firstResult).rejects.toThrow(ReaderOverloadedError);
    await Promise.all(acceptedReads);
  });

  it('finishes an accepted photo when it closes', async () => {
    const closingReader = await createScaleReader();
    const reading = closingReader.readPhoto(await loadFixture('led'));

    await closingReader.close();

    expect(await reading).toMatchObject({ readKg: 520 });
  });
});
