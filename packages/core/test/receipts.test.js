import {
  applyCorrection,
  applyLostPhoto,
  applyReview,
  applyShare,
  createReceipt,
  getReceiptStatus,
} from '../src/index.js';
import {
  buildCorrectionInput,
  buildReceipt,
  buildReceiptInput,
  correctReceipt,
  voidReceipt,
} from './builders.js';

describe('createReceipt', () => {
  const issueReceipt = (overrides) => createReceipt(buildReceiptInput(overrides), 'Maria Lekka');

  it('starts as an issued first revision without a final number', () => {
    expect(issueReceipt()).toMatchObject({ status: 'issued', revision: 1, number: null });
  });

  it('numbers the bins and computes their weights and the total', () => {
    const weighings = [{}, { grossKg: 520.3, crates: 12, crateWeightKg: 1.8 }];

    expect(issueReceipt({ weighings })).toMatchObject({
      netTotalKg: 998.7,
      weighings: [
        { seq: 1, tareKg: 20, netKg: 500 },
        { seq: 2, tareKg: 21.6, netKg: 498.7 },
      ],
    });
  });

  it('ignores derived weights in its input', () => {
    expect(issueReceipt({ netTotalKg: 9, weighings: [{ netKg: 9 }] })).toMatchObject({
      netTotalKg: 500,
      weighings: [{ netKg: 500 }],
    });
  });

  it('counts the typed weight and keeps a reading that dropped its decimal point', () => {
    const weighings = [{ grossKg: 52.5, crates: 0, readKg: 525, isReadingReplaced: true }];

    expect(issueReceipt({ weighings }).weighings).toMatchObject([{ netKg: 52.5, readKg: 525 }]);
  });

  it("takes the day and numbering year from the company's time zone", () => {
    expect(issueReceipt({ issuedAt: '2026-12-31T22:30:00Z' })).toMatchObject({
      issuedOn: '2027-01-01',
      year: 2027,
    });
  });

  it("derives the document type from the snapshot's VAT status and the transporter", () => {
    const snapshot = { producer: { vatStatus: 'regular' } };

    expect(issueReceipt({ snapshot, transporter: 'buyer' }).docType).toBe(
      'purchase_regular_with_delivery',
    );
  });
});

describe('applyCorrection', () => {
  it('changes only the named bin, and the total', () => {
    expect(correctReceipt(buildReceipt({ weighings: [{}, {}] }), { newKg: 480 })).toMatchObject({
      netTotalKg: 980,
      weighings: [
        { grossKg: 500, netKg: 480 },
        { grossKg: 520, netKg: 500 },
      ],
    });
  });

  it('logs each old and new value', () => {
    const receipt = correctReceipt(buildReceipt(), { newKg: 471, crates: 12, containerTareKg: 25 });

    expect(receipt.corrections).toMatchObject([
      {
        oldKg: 500,
        newKg: 471,
        oldValues: { grossKg: 520, crates: 10, crateWeightKg: 2, containerTareKg: 0 },
        newValues: { grossKg: 520, crates: 12, crateWeightKg: 2, containerTareKg: 25 },
      },
    ]);
  });

  it('logs the reason, the author and the sender', () => {
    const receipt = buildReceipt();
    const names = { byName: 'Eleni', senderName: 'Maria' };

    expect(
      applyCorrection(receipt, buildCorrectionInput(receipt), names).corrections,
    ).toMatchObject([{ reason: 'scale misread', byName: 'Eleni', senderName: 'Maria' }]);
  });

  it('applies two corrections of one bin in order', () => {
    const receipt = correctReceipt(correctReceipt(buildReceipt(), { newKg: 480 }), { newKg: 470 });

    expect(receipt).toMatchObject({
      revision: 3,
      corrections: [
        { fromRevision: 1, oldKg: 500, newKg: 480 },
        { fromRevision: 2, oldKg: 480, newKg: 470 },
      ],
    });
  });

  it('does not mutate the receipt', () => {
    const receipt = buildReceipt();

    correctReceipt(receipt);

    expect(receipt).toMatchObject({ revision: 1, corrections: [], weighings: [{ netKg: 500 }] });
  });

  it('counts a void receipt as 0 kg and keeps its number and bins', () => {
    expect(voidReceipt(buildReceipt({ number: 7 }))).toMatchObject({
      isVoid: true,
      netTotalKg: 0,
      number: 7,
      weighings: [{ netKg: 500 }],
      corrections: [{ kind: 'void', weighingId: null, oldKg: 500, newKg: 0 }],
    });
  });

  it('keeps a receipt void when a correction arrives later', () => {
    expect(correctReceipt(voidReceipt(buildReceipt()))).toMatchObject({
      isVoid: true,
      netTotalKg: 0,
      revision: 3,
    });
  });

  it('throws for a bin that the receipt lacks', () => {
    expect(() => correctReceipt(buildReceipt({ id: 'r' }), { weighingId: 'w' })).toThrow(
      'Receipt id=r has no weighingId=w',
    );
  });
});

describe('applyReview', () => {
  const input = { revision: 1, reasons: ['no_photo'], byUid: 'u', at: '2026-11-16T10:00:00Z' };

  it('records who reviewed which revision, and when', () => {
    expect(applyReview(buildReceipt(), input, 'Eleni').review).toEqual({
      ...input,
      byName: 'Eleni',
    });
  });

  it('keeps the reasons of an earlier review of the same revision', () => {
    const receipt = applyReview(buildReceipt(), input, 'Eleni');

    const { review } = applyReview(receipt, { ...input, reasons: ['send_failed'] }, 'Maria');

    expect(review.reasons).toEqual(['no_photo', 'send_failed']);
  });

  it('drops the reasons of a review of an earlier revision', () => {
    const receipt = correctReceipt(applyReview(buildReceipt(), input, 'Eleni'));

    const { review } = applyReview(receipt, { revision: 2, reasons: ['corrected'] }, 'Maria');

    expect(review.reasons).toEqual(['corrected']);
  });

  it('ignores a review of a superseded revision', () => {
    expect(applyReview(correctReceipt(buildReceipt()), input, 'Eleni').review).toBeNull();
  });
});

describe('applyShare', () => {
  it('records the current revision', () => {
    expect(applyShare(buildReceipt(), { revision: 1 }).sharedRevision).toBe(1);
  });

  it('ignores a superseded revision', () => {
    expect(applyShare(correctReceipt(buildReceipt()), { revision: 1 }).sharedRevision).toBeNull();
  });
});

describe('applyLostPhoto', () => {
  it('marks only the bins with that checksum', () => {
    const receipt = buildReceipt({ weighings: [{ photoChecksum: 'a' }, { photoChecksum: 'b' }] });

    expect(applyLostPhoto(receipt, { checksum: 'a' }).weighings).toMatchObject([
      { isPhotoLost: true },
      { isPhotoLost: false },
    ]);
  });

  it('does not mark a photo that the server has', () => {
    const receipt = buildReceipt({ weighings: [{ photoChecksum: 'a' }] });
    receipt.weighings[0].photoUrl = '/photos/a';

    expect(applyLostPhoto(receipt, { checksum: 'a' }).weighings[0].isPhotoLost).toBe(false);
  });
});

describe('getReceiptStatus', () => {
  it.each([
    ['waiting_for_photos', 'issued'],
    ['queued', 'issued'],
    ['no_address', 'issued'],
    ['sent', 'sent'],
    ['failed', 'send_failed'],
  ])('maps emailState %s to %s', (emailState, expectedStatus) => {
    expect(getReceiptStatus(emailState)).toBe(expectedStatus);
  });
});
