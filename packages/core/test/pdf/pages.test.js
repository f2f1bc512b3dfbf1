import sharp from 'sharp';

import { renderReceiptPdf } from '../../src/pdf/index.js';
import { buildReceipt, correctReceipt, voidReceipt } from '../builders.js';
import { FONTS, renderPages } from './renderPages.js';

const createJpeg = (background = 'red') =>
  sharp({ create: { width: 60, height: 80, channels: 3, background } })
    .jpeg()
    .toBuffer();

const isOverlapping = (a, b) =>
  a !== b && a.left < b.right && b.left < a.right && a.bottom < b.top && b.bottom < a.top;

const findOverlappingRuns = (pages) =>
  pages.flatMap(({ textRuns }) =>
    textRuns.filter((run) => textRuns.some((otherRun) => isOverlapping(run, otherRun))),
  );

describe('photos', () => {
  it('embeds each photo with its bin in the caption', async () => {
    const weighings = [{ photoChecksum: 'a' }, { photoChecksum: 'b', grossKg: 498.5 }];
    const photos = { a: await createJpeg('red'), b: await createJpeg('blue') };

    const [page] = await renderPages(buildReceipt({ weighings }), photos);

    expect(page.imageCount).toBe(2);
    expect(page.text).toContain('scale Bin 1 · Gross 520 kg Bin 2 · Gross 498.5 kg');
  });

  it('embeds a photo that is a view into a larger buffer', async () => {
    const view = Buffer.concat([Buffer.alloc(7), await createJpeg()]).subarray(7);
    const receipt = buildReceipt({ weighings: [{ photoChecksum: 'a' }] });

    const [page] = await renderPages(receipt, { a: view });

    expect(page.imageCount).toBe(1);
  });

  describe('that cannot be shown', () => {
    let page;

    beforeAll(async () => {
      const checksums = [null, 'lost', 'absent', 'damaged'];
      const receipt = buildReceipt({
        weighings: checksums.map((photoChecksum) => ({ photoChecksum })),
      });
      receipt.weighings[1].isPhotoLost = true;
      [page] = await renderPages(receipt, { damaged: new Uint8Array([0xff, 0xd8, 0]) });
    });

    it.each([
      ['without a photo', 'No photo Bin 1'],
      ['whose photo was lost', 'No photo Bin 2'],
      ['whose photo was not passed in', 'Photo not included in this copy Bin 3'],
      ['whose photo file is damaged', 'Photo not included in this copy Bin 4'],
    ])('marks a bin %s', (_, expectedText) => {
      expect(page.text).toContain(expectedText);
    });
  });
});

describe('a one-bin receipt', () => {
  const receipt = buildReceipt({
    expectedKg: 500,
    note: 'Koroneiki, parcel 14',
    weighings: [{ photoChecksum: 'a' }],
  });

  it('is on A4', async () => {
    const [page] = await renderPages(receipt);

    expect(page.size).toEqual([595.28, 841.89]);
  });

  it.each([
    ['as issued', receipt],
    ['after two corrections', correctReceipt(correctReceipt(receipt), { newKg: 470 })],
    ['when void', voidReceipt(correctReceipt(receipt))],
  ])('is one page %s', async (_, revision) => {
    const photos = new Map([['a', await createJpeg()]]);

    const { pageCount } = await renderReceiptPdf({ receipt: revision, photos, fonts: FONTS });

    expect(pageCount).toBe(1);
  });
});

describe('a receipt of 60 bins', () => {
  let pages;

  beforeAll(async () => {
    const weighings = Array(60).fill({ photoChecksum: 'a' });
    pages = await renderPages(voidReceipt(buildReceipt({ weighings })), { a: await createJpeg() });
  });

  it('has a table row for each bin', () => {
    const rows = pages.flatMap(({ text }) => text.match(/\d+ 520 10 2 0 20 500/g) ?? []);

    expect(new Set(rows).size).toBe(60);
  });

  it('has a photo for each bin', () => {
    expect(pages.reduce((sum, { imageCount }) => sum + imageCount, 0)).toBe(60);
  });

  it('repeats the table header on each of the three pages with rows', () => {
    const hasHeader = ({ text }) => text.includes('Bin Gross kg Crates');

    expect(pages.slice(0, 4).map(hasHeader)).toEqual([true, true, true, false]);
  });

  it('has the number, the marks and the footer on every page', () => {
    const framePattern = /Revision 2 · Void R-2026-0001.*This is not a tax or transport document/;

    expect(pages.filter(({ text }) => framePattern.test(text))).toHaveLength(8);
  });

  it('numbers the pages', () => {
    expect(pages[6].text).toContain('Page 7 / 8');
  });

  it('draws no text over other text', () => {
    expect(findOverlappingRuns(pages)).toEqual([]);
  });
});

describe('a receipt whose texts have the maximum length', () => {
  let pages;

  beforeAll(async () => {
    const receipt = buildReceipt({
      note: 'Ж\n'.repeat(250).trim(),
      operatorName: 'long name '.repeat(20),
      snapshot: {
        company: { name: 'long name '.repeat(20), address: 'W'.repeat(200) },
        producer: { name: 'Ω'.repeat(200) },
        product: { name: 'W'.repeat(200) },
      },
    });
    pages = await renderPages(correctReceipt(receipt, { reason: 'Ψ'.repeat(500) }));
  });

  it.each([
    ['an unbroken name', /Ω/g, 200],
    ['an unbroken reason', /Ψ/g, 500],
    ['a note of 250 lines', /Ж/g, 250],
  ])('prints every character of %s', (_, pattern, expectedCount) => {
    expect(pages.flatMap(({ text }) => text.match(pattern) ?? [])).toHaveLength(expectedCount);
  });

  it('keeps all text inside the margins', () => {
    const isOutside = ({ left, right, bottom }) => left < 39 || right > 556 || bottom < 25;

    expect(pages.flatMap(({ textRuns }) => textRuns.filter(isOutside))).toEqual([]);
  });

  it('draws no text over other text', () => {
    expect(findOverlappingRuns(pages)).toEqual([]);
  });
});
