import { applyLostPhoto, applyReview, applyShare, getAttentionReasons } from '../src/index.js';
import { buildReceipt, correctReceipt, voidReceipt } from './builders.js';

const READ_WEIGHING = { photoChecksum: 'a', readKg: 520, readConfidence: 0.9, readState: 'read' };

const buildReadReceipt = (overrides, weighing) =>
  buildReceipt({ ...overrides, weighings: [{ ...READ_WEIGHING, ...weighing }] });

const reviewReceipt = (receipt, reasons) =>
  applyReview(receipt, { revision: receipt.revision, reasons }, 'Eleni Karra');

describe('getAttentionReasons', () => {
  it.each([
    [{ expectedKg: 500 }, []],
    [{ expectedKg: 480 }, ['out_of_tolerance']],
    [{ expectedKg: 1000 }, ['out_of_tolerance']],
    [{ emailState: 'failed' }, ['send_failed']],
    [{ emailState: 'no_address' }, ['no_email']],
    [{ emailState: 'queued' }, ['email_pending']],
    [{ emailState: 'waiting_for_photos' }, ['email_pending']],
    [{ isAuthorDisabled: true }, ['author_disabled']],
  ])('lists for a receipt with %j the reasons %j', (overrides, expectedReasons) => {
    expect(getAttentionReasons(buildReadReceipt(overrides))).toEqual(expectedReasons);
  });

  it.each([
    ['an unreachable reader', [], { readKg: null, readConfidence: null }],
    ['a refused photo', ['reading_refused'], { readKg: null, readConfidence: 0 }],
    ['a replaced reading', ['reading_replaced'], { readKg: 52, isReadingReplaced: true }],
    ['a late reading that agrees', [], { readKg: 520 }],
    ['a confident late reading', ['reading_disagrees'], { readKg: 52, readConfidence: 0.8 }],
    ['an uncertain late reading', [], { readKg: 52, readConfidence: 0.79 }],
    ['no photo', ['no_photo'], { photoChecksum: null, readKg: null, readConfidence: null }],
  ])('lists for a typed weight with %s the reasons %j', (_, expectedReasons, weighing) => {
    const receipt = buildReadReceipt({}, { readState: 'manual', ...weighing });

    expect(getAttentionReasons(receipt)).toEqual(expectedReasons);
  });

  it('lists a lost photo', () => {
    const receipt = applyLostPhoto(buildReadReceipt(), { checksum: 'a' });

    expect(getAttentionReasons(receipt)).toEqual(['no_photo']);
  });

  it('lists a correction', () => {
    expect(getAttentionReasons(correctReceipt(buildReadReceipt()))).toEqual(['corrected']);
  });

  it('lists a void receipt as neither corrected nor out of tolerance', () => {
    const receipt = voidReceipt(buildReadReceipt({ expectedKg: 500 }));

    expect(getAttentionReasons(receipt)).toEqual(['voided']);
  });

  it('omits a reviewed reason', () => {
    const receipt = reviewReceipt(buildReadReceipt({ expectedKg: 1000 }), ['out_of_tolerance']);

    expect(getAttentionReasons(receipt)).toEqual([]);
  });

  it('lists a reason that arose after the review', () => {
    const receipt = reviewReceipt(buildReadReceipt({ expectedKg: 1000 }), ['out_of_tolerance']);

    expect(getAttentionReasons({ ...receipt, emailState: 'failed' })).toEqual(['send_failed']);
  });

  it('lists a reviewed reason again at the next revision', () => {
    const receipt = reviewReceipt(buildReadReceipt({ expectedKg: 1000 }), ['out_of_tolerance']);

    expect(getAttentionReasons(correctReceipt(receipt))).toEqual(['out_of_tolerance', 'corrected']);
  });

  it.each(['failed', 'no_address'])('omits emailState %s once the PDF is shared', (emailState) => {
    const receipt = applyShare(buildReadReceipt({ emailState }), { revision: 1 });

    expect(getAttentionReasons(receipt)).toEqual([]);
  });

  it('lists a missing email again when only an earlier revision was shared', () => {
    const receipt = applyShare(buildReadReceipt({ emailState: 'no_address' }), { revision: 1 });

    expect(getAttentionReasons(correctReceipt(receipt))).toEqual(['corrected', 'no_email']);
  });
});
